import { hasPosition, type Ball } from './impacts';
import { sum, type Fraction } from './numbers';
import {
  CELLS,
  DEPTHS,
  LANES,
  MISS_DIRECTIONS,
  placementOf,
  type Depth,
  type Lane,
  type MissDirection,
} from './placement';
import { isMiss, type ScorerType } from './scorers';
import { isOnTable } from './table';

const MIN_MISSES = 4;
const MIN_LANDINGS = 10;

type Insight = Fraction &
  ({ about: 'misses'; where: MissDirection } | { about: 'landings'; where: Depth | Lane });

function firstMajority(candidates: Insight[], minTotal: number): Insight[] {
  return candidates.filter(({ hits, total }) => total >= minTotal && hits * 2 > total).slice(0, 1);
}

/** At most two habits: where most misses went, and where most balls on the table landed. */
export function insightsOf(scorerType: ScorerType, balls: readonly Ball[]): Insight[] {
  const { cells, misses } = placementOf(balls);
  const missed = balls.filter((ball) => (hasPosition(ball) ? !isOnTable(ball) : isMiss(ball.kind)));
  const aboutMisses = MISS_DIRECTIONS.map((where): Insight => ({
    about: 'misses',
    where,
    hits: misses[where],
    total: missed.length,
  }));

  // The direction that the scorer trains speaks first.
  const bands = scorerType === 'side' ? [...LANES, ...DEPTHS] : [...DEPTHS, ...LANES];
  const aboutLandings = bands.map((where): Insight => {
    const band = CELLS.filter(({ depth, lane }) => depth === where || lane === where);
    const hits = sum(band.map(({ index }) => cells[index] ?? 0));
    return { about: 'landings', where, hits, total: sum(cells) };
  });

  return [...firstMajority(aboutMisses, MIN_MISSES), ...firstMajority(aboutLandings, MIN_LANDINGS)];
}
