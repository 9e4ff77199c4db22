import { DEEP, times, TOO_LONG } from './spots';

/** Balls in the rear zone, and misses for the rest. */
export const hitsOutOf = (hits: number, total: number) => [
  ...times(hits, DEEP),
  ...times(total - hits, TOO_LONG),
];
