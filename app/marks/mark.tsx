import type { ReactNode } from 'react';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { MarkSessions } from '@/components/marks/MarkSessions';
import { GuardedScreen } from '@/components/pin/Guarded';
import { useDrillsOf } from '@/hooks/useClasses';
import { useLeaveWhenGone } from '@/hooks/useLeaveWhenGone';
import { useMarks } from '@/hooks/useMarks';
import { usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { classOf } from '@/rules/class-names';
import { asScorer } from '@/rules/scorers';

/** One cell of the mark sheet in detail. */
export function MarkScreen({ route: { params }, navigation }: StackScreen<'Mark'>): ReactNode {
  const { t, say } = useWords();
  const player = usePlayer(params.playerId);
  const className = classOf(player ?? {});
  const { columnOf } = useMarks(className);
  const drillOf = useDrillsOf(className);
  const scorer = asScorer(params.scorer);
  const mark = scorer && columnOf(scorer, params).marks.get(params.playerId);
  const justEmptied = useLeaveWhenGone(mark !== undefined);
  if (!scorer || !mark) return !justEmptied && <NotFound />;

  return (
    <GuardedScreen
      title={say.player(player)}
      subtitle={joinDetails(className, t(`scorer.${scorer}.name`))}
      onBack={navigation.goBack}
    >
      <ScrollBody>
        <MarkSessions
          scorer={scorer}
          mark={mark}
          thresholds={drillOf(scorer).thresholds}
          onOpen={(id) => navigation.navigate('SavedSession', { id })}
        />
      </ScrollBody>
    </GuardedScreen>
  );
}
