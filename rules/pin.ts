export const PIN_LENGTH = 4;

const FREE_TRIES = 5;
const FIRST_WAIT_SEC = 30;
const LONGEST_WAIT_SEC = 300;

/** The wait, in seconds, after so many wrong tries in a row. */
export function waitAfter(wrongTries: number): number {
  if (wrongTries < FREE_TRIES) return 0;
  return Math.min(FIRST_WAIT_SEC * 2 ** (wrongTries - FREE_TRIES), LONGEST_WAIT_SEC);
}
