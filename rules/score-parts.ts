import { groupBy } from './collections';
import type { Impact } from './impacts';
import { isMiss, SCORERS } from './scorers';
import { bonusOf, type ZoneConfig } from './zones';

const OUTCOMES = ['won', 'inZone', 'elsewhere', 'lost', 'out'] as const;

/** Balls that scored alike. */
interface ScorePart {
  outcome: (typeof OUTCOMES)[number];
  count: number;
  /** Of the zone, for balls in one. */
  bonus?: number;
}

function describe(config: ZoneConfig, { kind, zoneId }: Impact): Omit<ScorePart, 'count'> {
  if (SCORERS[config.scorerType].hit === 'won') return { outcome: isMiss(kind) ? 'lost' : 'won' };
  if (isMiss(kind)) return { outcome: 'out' };
  return zoneId ? { outcome: 'inZone', bonus: bonusOf(config, zoneId) } : { outcome: 'elsewhere' };
}

/** How a score is made, best balls first. Zones with different bonuses make a part each. */
export function scoreParts(config: ZoneConfig, impacts: readonly Impact[]): ScorePart[] {
  const described = impacts.map((impact) => describe(config, impact));
  return [...groupBy(described, ({ outcome, bonus }) => `${outcome} ${bonus}`).values()]
    .map((alike) => ({ ...alike[0], count: alike.length }))
    .sort((a, b) => OUTCOMES.indexOf(a.outcome) - OUTCOMES.indexOf(b.outcome));
}
