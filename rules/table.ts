import { clamp } from './numbers';

export const TABLE_WIDTH_CM = 152.5;
export const HALF_DEPTH_CM = 137;

/** A place on the opponent's half: x = 0 is the hitter's left, y = 0 the net, 1 the far edges. */
export interface Point {
  x: number;
  y: number;
}

/** How far off the table a tap can still be an edge ball, in thousandths. */
const EDGE_REACH = 50;

const QUARTER_TURNS = [0, 1, 2, 3] as const;
export type QuarterTurns = (typeof QUARTER_TURNS)[number];

// Adding 0 turns -0, which JSON cannot hold, into 0.
export const thousandths = (value: number): number => Math.round(value * 1000) + 0;

export function roundPoint({ x, y }: Point): Point {
  return { x: thousandths(x) / 1000, y: thousandths(y) / 1000 };
}

export function isOnTable({ x, y }: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

export function isNearTable({ x, y }: Point): boolean {
  return [x, y].every((value) => Math.abs(thousandths(value) - 500) <= 500 + EDGE_REACH);
}

export function nearestOnTable({ x, y }: Point): Point {
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

export const nextTurn = (turns: QuarterTurns): QuarterTurns => QUARTER_TURNS[turns + 1] ?? 0;
