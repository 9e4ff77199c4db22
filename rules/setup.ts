import type { Range } from './numbers';
import { hasLayers, LAYERS, SCORERS, type Layer, type Mode, type ScorerType } from './scorers';

export const DURATION_RANGE: Range = { min: 60, max: 1200, step: 30 };
export const SERIES_RANGE: Range = { min: 5, max: 100, step: 5 };
export const MIN_LAYERS = 2;

export const LIMIT_KINDS = ['time', 'balls', 'never'] as const;

/** What ends a session, unless End is pressed first. */
export type Limit =
  | { kind: 'time'; durationSec: number }
  | { kind: 'balls'; balls: number; goal?: number }
  | { kind: 'never' };

/** The choices on Setup. Each length keeps its value while another one is in use. */
export interface Setup {
  mode: Mode;
  /** How a ratio session ends. The other modes always play for the duration. */
  ratioLimit: Limit['kind'];
  durationSec: number;
  balls: number;
  goal?: number;
  layers: readonly Layer[];
}

export const modesOf = (scorer: ScorerType): readonly Mode[] => [
  SCORERS[scorer].timedMode,
  'ratio',
];

export function defaultSetup(scorer: ScorerType): Setup {
  return {
    mode: SCORERS[scorer].timedMode,
    ratioLimit: 'time',
    durationSec: 240,
    balls: 10,
    layers: hasLayers(scorer) ? LAYERS : [],
  };
}

/** A series counts one player's balls, so two players play for the duration instead. */
export function limitOf(setup: Setup, playerCount: number): Limit {
  const kind = setup.mode === 'ratio' ? setup.ratioLimit : 'time';
  if (kind === 'never') return { kind };
  if (kind === 'balls' && playerCount === 1) return { kind, balls: setup.balls, goal: setup.goal };
  return { kind: 'time', durationSec: setup.durationSec };
}

/** Equal for sessions of the same length, whatever their goals. */
export function lengthKey(limit: Limit): string {
  if (limit.kind === 'never') return 'open';
  return limit.kind === 'time' ? String(limit.durationSec) : `${limit.balls}balls`;
}

/** A goal never asks for more balls than the series has. */
export function withSeriesOf(setup: Setup, balls: number): Setup {
  return { ...setup, balls, goal: setup.goal && Math.min(setup.goal, balls) };
}

export function toggleLayer(layers: readonly Layer[], toggled: Layer): Layer[] {
  return LAYERS.filter((layer) => layers.includes(layer) !== (layer === toggled));
}

/** Whether two setups would start the same session. */
export function sameSetup(a: Setup, b: Setup, playerCount: number): boolean {
  const inPlay = (setup: Setup): string =>
    JSON.stringify([setup.mode, limitOf(setup, playerCount), setup.layers]);
  return inPlay(a) === inPlay(b);
}
