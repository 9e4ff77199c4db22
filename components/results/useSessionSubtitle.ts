import { dotted } from '@/components/shared/dotted';
import { usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import type { SessionPlan } from '@/rules/session';

/** Who played what, and for how long. */
export function useSessionSubtitle(session: SessionPlan): string {
  const { t, say } = useWords();
  return dotted(
    say.player(usePlayer(session.playerId)),
    session.opponentLabel && t('results.against', { name: session.opponentLabel }),
    t(`scorer.${session.scorerType}.name`),
    say.duration(session),
  );
}
