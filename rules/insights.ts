import { sum, type Fraction } from './numbers';
import { CELLS, MISS_DIRECTIONS, sumPlacements, type Lane, type MissDirection } from './placement';
import { SCORERS, type ScorerType } from './scorers';
import type { Session } from './session';
import { missCount } from './tally';

const MIN_MISSES = 4;
const MIN_LANDINGS = 10;

// "Long" is left out: in a length drill it would only repeat the ratio.
const BANDS_BY_AIM = {
  length: ['short', 'middle'],
  width: ['left', 'centre', 'right'],
  risk: [],
} as const;

type Insight = Fraction &
  (
    | { about: 'misses'; where: MissDirection }
    | { about: 'landings'; where: 'short' | 'middle' | Lane }
  );

const majorities = (candidates: Insight[], minTotal: number): Insight[] =>
  candidates.filter(({ hits, total }) => total >= minTotal && hits * 2 > total);

/** At most two habits: where most misses went, and where most balls on the table landed. */
export function insightsOf(scorer: ScorerType, sessions: readonly Session[]): Insight[] {
  const { cells, misses } = sumPlacements(sessions.map(({ placement }) => placement));
  const missed = sum(sessions.map(missCount));
  const aboutMisses = MISS_DIRECTIONS.map((where): Insight => {
    return { about: 'misses', where, hits: misses[where], total: missed };
  });
  const aboutLandings = BANDS_BY_AIM[SCORERS[scorer].aim].map((where): Insight => {
    const band = CELLS.filter(({ depth, lane }) => depth === where || lane === where);
    const hits = sum(band.map(({ index }) => cells[index] ?? 0));
    return { about: 'landings', where, hits, total: sum(cells) };
  });
  return [...majorities(aboutMisses, MIN_MISSES), ...majorities(aboutLandings, MIN_LANDINGS)];
}
