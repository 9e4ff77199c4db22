import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChangeBadge } from '@/components/shared/ChangeBadge';
import { Badge } from '@/components/ui/Badge';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { standingOf } from '@/rules/claims';
import { goalOf, metricOf, type Session } from '@/rules/session';

/** Whether the goal was reached, and how the session stands against earlier ones. */
export function Claims({ session }: { session: Session }): ReactNode {
  const { t } = useWords();
  const saved = useSessions();
  const standing = useMemo(() => standingOf(session, saved), [session, saved]);
  const goal = goalOf(session);
  if (!standing && !goal) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {goal && (
        <Badge
          look={goal.reached ? 'solidSage' : 'clay'}
          label={t(goal.reached ? 'results.goalReached' : 'results.goalMissed', goal)}
          testID="goal-result"
        />
      )}
      {standing?.personalBest && <Badge look="solidSage" label={t('results.personalBest')} />}
      {standing && (
        <ChangeBadge
          metric={metricOf(session)}
          change={standing.change}
          since={standing.skipsSessions ? standing.since : undefined}
        />
      )}
    </View>
  );
}
