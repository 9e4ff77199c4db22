import type { Range } from './numbers';
import type { Layer, ScorerType } from './scorers';
import { HALF_DEPTH_CM, TABLE_WIDTH_CM, thousandths, type Point } from './table';

export const ZONE_IDS = ['rear', 'left', 'right', 'deep', 'half'] as const;
export type ZoneId = (typeof ZONE_IDS)[number];

export const DEPTH_RANGE: Range = { min: 10, max: 50, step: 1 };
export const WIDTH_RANGE: Range = { min: 10, max: 40, step: 1 };
export const BONUS_RANGE: Range = { min: 0, max: 10, step: 1 };
export const COEFFICIENT_RANGE: Range = { min: 0.5, max: 5, step: 0.5 };

export interface ZoneConfig {
  id: string;
  scorerType: ScorerType;
  rearDepthPct: number;
  sideWidthPct: number;
  deepZoneOn: boolean;
  zoneBonuses: Partial<Record<ZoneId, number>>;
  coefExchange: number;
  coefPoint: number;
  coefWinner: number;
  /** Absent until a teacher has saved the zones. */
  updatedAt?: string;
}

export const COEFFICIENT_FIELDS = {
  exchange: 'coefExchange',
  point: 'coefPoint',
  winner: 'coefWinner',
} as const satisfies Record<Layer, keyof ZoneConfig>;

const DEFAULT_BONUSES: Record<ScorerType, ZoneConfig['zoneBonuses']> = {
  exchanges: { deep: 2, half: 1 },
  rear: { rear: 3 },
  side: { left: 3, right: 3 },
  smash: { deep: 2, half: 1 },
};

export function defaultConfig(scorerType: ScorerType): ZoneConfig {
  return {
    id: scorerType,
    scorerType,
    rearDepthPct: 30,
    sideWidthPct: 20,
    deepZoneOn: scorerType === 'exchanges',
    zoneBonuses: DEFAULT_BONUSES[scorerType],
    coefExchange: 1,
    coefPoint: 2,
    coefWinner: 3,
  };
}

export const offersDeepZone = (scorerType: ScorerType): boolean =>
  'deep' in DEFAULT_BONUSES[scorerType];

/** The targets. They never overlap, so a ball has one bonus at most. */
export function zonesOf({ scorerType, deepZoneOn }: ZoneConfig): readonly ZoneId[] {
  if (scorerType === 'rear') return ['rear'];
  if (scorerType === 'side') return ['left', 'right'];
  return deepZoneOn ? ['deep'] : ['half'];
}

export const bonusOf = (config: ZoneConfig, zone: ZoneId): number => config.zoneBonuses[zone] ?? 1;

/** A zone's opposite corners, in whole percentages of the half. */
export function boundsOf(config: ZoneConfig, zone: ZoneId): { from: Point; to: Point } {
  return {
    from: {
      x: zone === 'right' ? 100 - config.sideWidthPct : 0,
      y: zone === 'rear' || zone === 'deep' ? 100 - config.rearDepthPct : 0,
    },
    to: { x: zone === 'left' ? config.sideWidthPct : 100, y: 100 },
  };
}

/** Lines are in. Whole numbers decide, as fractions misplace a ball on the line at some sizes. */
export function zoneAt(config: ZoneConfig, point: Point): ZoneId | undefined {
  const x = thousandths(point.x);
  const y = thousandths(point.y);
  return zonesOf(config).find((zone) => {
    const { from, to } = boundsOf(config, zone);
    return x >= from.x * 10 && x <= to.x * 10 && y >= from.y * 10 && y <= to.y * 10;
  });
}

export interface ZoneSize {
  field: 'rearDepthPct' | 'sideWidthPct';
  range: Range;
  pct: number;
  cm: number;
}

/** The one adjustable size of a scorer's zones; none when the whole half is the target. */
export function sizeOf(config: ZoneConfig): ZoneSize | undefined {
  if (zonesOf(config).includes('half')) return undefined;
  const [field, range, fullCm] =
    config.scorerType === 'side'
      ? (['sideWidthPct', WIDTH_RANGE, TABLE_WIDTH_CM] as const)
      : (['rearDepthPct', DEPTH_RANGE, HALF_DEPTH_CM] as const);
  return { field, range, pct: config[field], cm: Math.round((config[field] * fullCm) / 100) };
}
