import type { Range } from './numbers';
import { SCORERS, type Layer, type ScorerType, type ZoneId } from './scorers';
import { HALF_DEPTH_CM, TABLE_WIDTH_CM, thousandths, type Point } from './table';

const SIZES = {
  rearDepthPct: { range: { min: 10, max: 50, step: 1 }, fullCm: HALF_DEPTH_CM },
  sideWidthPct: { range: { min: 10, max: 40, step: 1 }, fullCm: TABLE_WIDTH_CM },
};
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

export function defaultConfig(scorerType: ScorerType): ZoneConfig {
  return {
    id: scorerType,
    scorerType,
    rearDepthPct: 30,
    sideWidthPct: 20,
    deepZoneOn: SCORERS[scorerType].zoneSwitch === 'on',
    zoneBonuses: SCORERS[scorerType].defaultBonuses,
    coefExchange: 1,
    coefPoint: 2,
    coefWinner: 3,
  };
}

/** The targets. They never overlap, so a ball has one bonus at most. */
export function zonesOf({ scorerType, deepZoneOn }: ZoneConfig): readonly ZoneId[] {
  const { zones, zoneSwitch } = SCORERS[scorerType];
  return zoneSwitch && !deepZoneOn ? ['half'] : zones;
}

export const bonusOf = (config: Pick<ZoneConfig, 'zoneBonuses'>, zone: ZoneId): number =>
  config.zoneBonuses[zone] ?? 1;

/** A zone's opposite corners, in whole percentages of the half. */
export function zoneCorners(config: ZoneConfig, zone: ZoneId): { from: Point; to: Point } {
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
    const { from, to } = zoneCorners(config, zone);
    return x >= from.x * 10 && x <= to.x * 10 && y >= from.y * 10 && y <= to.y * 10;
  });
}

export interface ZoneSize {
  field: keyof typeof SIZES;
  range: Range;
  pct: number;
  cm: number;
}

/** The one adjustable size of a scorer's zones; none when the whole half is the target. */
export function sizeOf(config: ZoneConfig): ZoneSize | undefined {
  if (zonesOf(config).includes('half')) return undefined;
  const field = SCORERS[config.scorerType].sizeField;
  const { range, fullCm } = SIZES[field];
  return { field, range, pct: config[field], cm: Math.round((config[field] * fullCm) / 100) };
}
