import { metricOf, sameSettings } from './comparison';
import { sortedByName, type Player } from './players';
import { trendOf, type Group, type Trend } from './progress';
import type { Session } from './session';

export const SORT_ORDERS = ['name', 'result', 'progress'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface PupilOverview {
  player: Player;
  sessions: readonly Session[];
  trend?: Trend;
  /** The pupil last played with other zones, bonuses or layers than the class did. */
  otherSettings: boolean;
}

function overviewOf(player: Player, group: Group | undefined): PupilOverview {
  const sessions = group?.sessions.filter(({ playerId }) => playerId === player.id) ?? [];
  const ownLatest = sessions.at(-1);
  const classLatest = group?.sessions.at(-1);
  return {
    player,
    sessions,
    trend: group && trendOf(sessions, metricOf(group)),
    otherSettings: !!ownLatest && !!classLatest && !sameSettings(ownLatest, classLatest),
  };
}

/** One line a pupil. By result or progress the highest comes first, and the unscored last. */
export function classOverview(
  pupils: readonly Player[],
  group: Group | undefined,
  order: SortOrder,
): PupilOverview[] {
  const byName = sortedByName(pupils).map((player) => overviewOf(player, group));
  if (order === 'name') return byName;
  const figure = ({ trend }: PupilOverview): number =>
    (order === 'result' ? trend?.latest : trend?.change) ?? Number.MIN_SAFE_INTEGER;
  const scored = ({ sessions }: PupilOverview): number => Math.sign(sessions.length);
  return byName.sort((a, b) => figure(b) - figure(a) || scored(b) - scored(a));
}
