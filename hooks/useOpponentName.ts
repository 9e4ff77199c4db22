import { opponentIdOf, type Lineup } from '@/rules/lineup';

import { usePlayer } from './usePlayers';
import { useWords } from './useWords';

/** A pupil's name as it is now, or the text that was typed. */
export function useOpponentName(lineup: Partial<Lineup>): string | undefined {
  const pupil = usePlayer(opponentIdOf(lineup));
  return lineup.opponent?.kind === 'typed' ? lineup.opponent.label : pupil?.name;
}

/** "against Tom B.", if there was an opponent. */
export function useAgainst(lineup: Lineup): string | undefined {
  const { t } = useWords();
  const name = useOpponentName(lineup);
  return name && t('results.against', { name });
}
