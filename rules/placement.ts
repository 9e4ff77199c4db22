import { hasPosition } from './impacts';
import { sum } from './numbers';
import { isOnTable, thousandths, type Point } from './table';

export const DEPTHS = ['short', 'middle', 'long'] as const;
export const LANES = ['left', 'centre', 'right'] as const;
export const MISS_DIRECTIONS = ['net', 'long', 'wide'] as const;

export type Depth = (typeof DEPTHS)[number];
export type Lane = (typeof LANES)[number];
export type MissDirection = (typeof MISS_DIRECTIONS)[number];

/** The 3×3 grid, from the net outwards and from left to right. */
export const CELLS = DEPTHS.flatMap((depth, row) =>
  LANES.map((lane, column) => ({ depth, lane, row, column, index: row * 3 + column })),
);

/** Where balls went. Each ball counts once. */
export interface Placement {
  /** Balls on the table, in the order of `CELLS`. */
  cells: readonly number[];
  misses: Record<MissDirection, number>;
  unplaced: number;
}

const third = (value: number): number => Math.min(2, Math.floor((thousandths(value) * 3) / 1000));

function missDirection({ y }: Point): MissDirection {
  if (y < 0) return 'net';
  return y > 1 ? 'long' : 'wide';
}

export function placementOf(balls: readonly Partial<Point>[]): Placement {
  const cells = CELLS.map(() => 0);
  const misses = { net: 0, long: 0, wide: 0 };
  const points = balls.filter(hasPosition);
  for (const point of points) {
    const cell = third(point.y) * 3 + third(point.x);
    if (isOnTable(point)) cells[cell] = (cells[cell] ?? 0) + 1;
    else misses[missDirection(point)] += 1;
  }
  return { cells, misses, unplaced: balls.length - points.length };
}

/** A whole percentage of the balls on the table; none when there are none. */
export function cellShare({ cells }: Placement, index: number): number | undefined {
  const total = sum(cells);
  return total === 0 ? undefined : Math.round((100 * (cells[index] ?? 0)) / total);
}

export function sumPlacements(placements: readonly Placement[]): Placement {
  const missed = (direction: MissDirection): number =>
    sum(placements.map(({ misses }) => misses[direction]));
  return {
    cells: CELLS.map(({ index }) => sum(placements.map(({ cells }) => cells[index] ?? 0))),
    misses: { net: missed('net'), long: missed('long'), wide: missed('wide') },
    unplaced: sum(placements.map(({ unplaced }) => unplaced)),
  };
}
