import { trendOf, type Trend } from './claims';
import { groupBy, rankedBy } from './collections';
import type { Mark, MarkColumn } from './marks';
import type { Player } from './players';
import type { Line } from './progress';

export const SORT_ORDERS = ['name', 'result', 'progress'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface RankedPupil {
  player: Player;
  mark: Mark;
  trend: Trend;
}

const FIGURE_FOR: Record<SortOrder, (pupil: RankedPupil) => number | undefined> = {
  name: () => undefined,
  result: ({ mark }) => mark.percent,
  progress: ({ trend }) => trend.change,
};

interface Ranking {
  column: MarkColumn;
  /** The class's sessions over which progress is measured. */
  line: Line;
  /** The `scoringKey` of the class's reference settings. */
  reference: string;
  order: SortOrder;
}

/** The marked pupils, highest first. Those who tie or have no figure keep the order given. */
export function rankPupils(
  pupils: readonly Player[],
  { column, line, reference, order }: Ranking,
): RankedPupil[] {
  const sessionsByPupil = groupBy(line.sessions, ({ playerId }) => playerId);
  const marked = pupils.flatMap((player) => {
    const mark = column.marks.get(player.id);
    const sessions = sessionsByPupil.get(player.id) ?? [];
    return mark ? { player, mark, trend: trendOf(sessions, line.metric, reference) } : [];
  });
  return rankedBy(marked, (pupil) => [-(FIGURE_FOR[order](pupil) ?? Number.MIN_SAFE_INTEGER)]);
}
