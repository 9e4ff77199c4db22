export const PIN_LENGTH = 4;

/** The app locks after this long untouched. */
export const IDLE_LOCK_SEC = 2 * 60;
/** Waiting this long removes the PIN. It is longer than a lesson, so that no pupil can do it. */
export const REMOVAL_WAIT_SEC = 3 * 60 * 60;

const FREE_TRIES = 5;
const FIRST_WAIT_SEC = 30;
const LONGEST_WAIT_SEC = 300;

/** The wait, in seconds, after so many wrong tries in a row. */
export function waitAfter(wrongTries: number): number {
  if (wrongTries < FREE_TRIES) return 0;
  return Math.min(FIRST_WAIT_SEC * 2 ** (wrongTries - FREE_TRIES), LONGEST_WAIT_SEC);
}
