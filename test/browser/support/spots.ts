/** A place on the opponent's half: x from the hitter's left, y from the net. */
export type Spot = readonly [x: number, y: number];

export const DEEP: Spot = [0.5, 0.9];
export const MIDDLE: Spot = [0.5, 0.5];
export const LEFT: Spot = [0.1, 0.2];
export const RIGHT: Spot = [0.9, 0.2];
/** In the target of every scorer. */
export const CORNER: Spot = [0.1, 0.9];
export const IN_THE_NET: Spot = [0.5, -0.07];
export const TOO_LONG: Spot = [0.5, 1.07];
export const TOO_WIDE: Spot = [1.06, 0.5];

export const times = <T>(count: number, item: T) => Array.from({ length: count }, () => item);
