import type { Range } from './numbers';
import { LAYERS, type Layer, type ScorerType } from './scorers';

export const MODES = ['bonusDuration', 'ratio', 'countDuration'] as const;
export type Mode = (typeof MODES)[number];

export const DURATION_RANGE: Range = { min: 60, max: 1200, step: 30 };
export const DEFAULT_DURATION_SEC = 240;
export const MIN_LAYERS = 2;

/** How a session is scored and how long it lasts. No duration means no limit. */
export interface Format {
  mode: Mode;
  durationSec?: number;
}

export interface Setup extends Format {
  layers: readonly Layer[];
}

export function modesOf(scorerType: ScorerType): readonly [Mode, Mode] {
  return [scorerType === 'smash' ? 'countDuration' : 'bonusDuration', 'ratio'];
}

export function defaultSetup(scorerType: ScorerType): Setup {
  return {
    mode: modesOf(scorerType)[0],
    durationSec: DEFAULT_DURATION_SEC,
    layers: scorerType === 'exchanges' ? LAYERS : [],
  };
}

/** Only a ratio can go without a time limit. */
export function withMode(setup: Setup, mode: Mode): Setup {
  const fallback = mode === 'ratio' ? undefined : DEFAULT_DURATION_SEC;
  return { ...setup, mode, durationSec: setup.durationSec ?? fallback };
}

export function toggleLayer(layers: readonly Layer[], toggled: Layer): Layer[] {
  return LAYERS.filter((layer) => layers.includes(layer) !== (layer === toggled));
}

export const sameFormat = (a: Format, b: Format): boolean =>
  a.mode === b.mode && a.durationSec === b.durationSec;

export const sameSetup = (a: Setup, b: Setup): boolean =>
  sameFormat(a, b) && a.layers.join() === b.layers.join();
