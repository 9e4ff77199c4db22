import { clamp } from '@/rules/numbers';
import { HALF_DEPTH_CM, TABLE_WIDTH_CM, type Point, type QuarterTurns } from '@/rules/table';

/** The diagram is drawn in millimetres of the real table. */
const MARGIN = 190;
/** How far off the table a cross is drawn, at most. The rim beyond is kept for words. */
const CROSS_REACH = 72;

export interface Box extends Point {
  width: number;
  height: number;
}

export interface Projection {
  turns: QuarterTurns;
  width: number;
  height: number;
  /** The playing surface, without its margin. */
  surface: Box;
  toDiagram(point: Point): Point;
  /** Where a ball that landed at this point is drawn. */
  toMark(point: Point): Point;
  /** From fractions of the whole diagram, margin included. */
  toTable(fraction: Point): Point;
  boxBetween(from: Point, to: Point): Box;
  /** Where a view must stand over the diagram to be at this point of it. */
  place(point: Point): { left: `${number}%`; top: `${number}%` };
}

function clockwise(point: Point, turns: number): Point {
  return turns === 0 ? point : clockwise({ x: 1 - point.y, y: point.x }, turns - 1);
}

export function projectionFor(turns: QuarterTurns): Projection {
  const [across, down] =
    turns % 2 === 0 ? [TABLE_WIDTH_CM, HALF_DEPTH_CM] : [HALF_DEPTH_CM, TABLE_WIDTH_CM];
  const surface = { x: MARGIN, y: MARGIN, width: across * 10, height: down * 10 };
  const width = surface.width + 2 * MARGIN;
  const height = surface.height + 2 * MARGIN;

  function toDiagram(point: Point): Point {
    const { x, y } = clockwise({ x: point.x, y: 1 - point.y }, turns);
    return {
      x: Math.round(MARGIN + x * surface.width),
      y: Math.round(MARGIN + y * surface.height),
    };
  }

  function toMark(point: Point): Point {
    const { x, y } = toDiagram(point);
    const rim = MARGIN - CROSS_REACH;
    return { x: clamp(x, rim, width - rim), y: clamp(y, rim, height - rim) };
  }

  function toTable(fraction: Point): Point {
    const onSurface = {
      x: (fraction.x * width - MARGIN) / surface.width,
      y: (fraction.y * height - MARGIN) / surface.height,
    };
    const { x, y } = clockwise(onSurface, (4 - turns) % 4);
    return { x, y: 1 - y };
  }

  function boxBetween(from: Point, to: Point): Box {
    const [a, b] = [toDiagram(from), toDiagram(to)];
    return {
      x: Math.min(a.x, b.x),
      y: Math.min(a.y, b.y),
      width: Math.abs(a.x - b.x),
      height: Math.abs(a.y - b.y),
    };
  }

  return {
    turns,
    width,
    height,
    surface,
    toDiagram,
    toMark,
    toTable,
    boxBetween,
    place: ({ x, y }) => ({ left: `${(100 * x) / width}%`, top: `${(100 * y) / height}%` }),
  };
}

export const NET_AT_BOTTOM = projectionFor(0);
