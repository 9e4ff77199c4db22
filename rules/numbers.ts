export interface Range {
  min: number;
  max: number;
  step: number;
}

export interface Fraction {
  hits: number;
  total: number;
}

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

/** The nearest value that the range allows. */
export function snap(value: number, { min, max, step }: Range): number {
  return clamp(Math.round(value / step) * step, min, max);
}

/** A percentage to one decimal. Whole numbers round a half up exactly; `toFixed` does not. */
export function percent({ hits, total }: Fraction): number | undefined {
  return total === 0 ? undefined : Math.floor((2000 * hits + total) / (2 * total)) / 10;
}

/** The change between two figures of one decimal, free of floating-point dust. */
export const changeBetween = (from: number, to: number): number =>
  (Math.round(to * 10) - Math.round(from * 10)) / 10;
