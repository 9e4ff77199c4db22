/** Gives numbers from 0 up to 1. */
export type Random = () => number;

const MODULUS = 2147483647;

export function seededRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;
  return () => (state = (state * 48271) % MODULUS) / MODULUS;
}

/** Roughly bell-shaped around `centre`. */
export const around = (random: Random, centre: number, spread: number): number =>
  centre + (random() + random() + random() - 1.5) * 2 * spread;
