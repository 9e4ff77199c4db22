import type { ReactNode } from 'react';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { ScrollColumns } from '@/components/layout/ScrollColumns';
import { Section } from '@/components/layout/Section';
import { ClassRanking } from '@/components/marks/ClassRanking';
import { GuardedScreen } from '@/components/pin/Guarded';
import { PlacementSummary } from '@/components/progress/PlacementSummary';
import { useClassInView } from '@/hooks/useClasses';
import { useLeaveWhenGone } from '@/hooks/useLeaveWhenGone';
import { useMarks } from '@/hooks/useMarks';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { asScorer } from '@/rules/scorers';

/** One column of the mark sheet in detail. */
export function MarkColumnScreen({
  route: { params },
  navigation,
}: StackScreen<'MarkColumn'>): ReactNode {
  const { t, say } = useWords();
  const { className } = useClassInView();
  const { columnOf } = useMarks(className);
  const scorer = asScorer(params.scorer);
  const column = scorer && columnOf(scorer, params);
  const target = column?.targets.get(column.target);
  const justEmptied = useLeaveWhenGone(target !== undefined);
  if (!column || !target) return !justEmptied && <NotFound />;

  return (
    <GuardedScreen
      title={t(`scorer.${column.scorer}.name`)}
      subtitle={joinDetails(say.className(className), say.target(target))}
      onBack={navigation.goBack}
    >
      <ScrollColumns
        first={
          <ClassRanking
            className={className}
            column={column}
            onOpenPupil={(playerId) => navigation.navigate('Pupil', { playerId, scorer })}
          />
        }
        second={
          <Section title={t('marks.placement')}>
            <PlacementSummary
              sessions={[...column.marks.values()].flatMap(({ sessions }) => sessions)}
            />
          </Section>
        }
      />
    </GuardedScreen>
  );
}
