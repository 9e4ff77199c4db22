import { clamp } from '@/rules/numbers';
import type { ProgressPoint } from '@/rules/progress';
import type { Metric } from '@/rules/session';

export const CHART_HEIGHT = 210;
export const PLOT = { left: 36, top: 22, bottom: CHART_HEIGHT - 26 };

interface ChartScale {
  ticks: number[];
  /** The width given to each session. */
  slot: number;
  x(index: number): number;
  y(value: number): number;
  indexAt(x: number): number;
}

/** A round step that reaches the highest value in four lines at most. */
function tickStep(highest: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(highest / 4)));
  const steps = [1, 2, 2.5, 5].map((factor) => factor * magnitude).filter(Number.isInteger);
  return steps.find((step) => step * 4 >= highest) ?? magnitude * 10;
}

/** Sessions are evenly spaced, and the axis starts at zero so that no change looks larger than it is. */
export function chartScale(
  points: readonly ProgressPoint[],
  metric: Metric,
  width: number,
): ChartScale {
  const highest = metric === 'ratio' ? 100 : Math.max(1, ...points.map(({ value = 0 }) => value));
  const step = tickStep(highest);
  const lines = Math.ceil(highest / step);
  const slot = (width - PLOT.left) / points.length;
  return {
    ticks: Array.from({ length: lines + 1 }, (_, line) => line * step),
    slot,
    x: (index) => PLOT.left + slot * (index + 0.5),
    y: (value) => PLOT.bottom - (value / (lines * step)) * (PLOT.bottom - PLOT.top),
    indexAt: (x) => clamp(Math.floor((x - PLOT.left) / slot), 0, points.length - 1),
  };
}
