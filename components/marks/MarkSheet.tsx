import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { TextRoom } from '@/components/layout/TextRoom';
import { ClassPicker } from '@/components/players/ClassPicker';
import { EmptyMessage } from '@/components/shared/EmptyMessage';
import { Notice } from '@/components/shared/Notice';
import { PlayButton } from '@/components/shared/PlayButton';
import { TextScale } from '@/components/ui/TextScale';
import { useMarks } from '@/hooks/useMarks';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { startedOn, type Day } from '@/rules/days';
import type { MarkScope } from '@/rules/marks';
import { SCORER_TYPES, type ScorerType } from '@/rules/scorers';

import { LevelLegend } from './LevelBadge';
import { LevelsButton } from './LevelsButton';
import { MarkHeadings, MarkTable } from './MarkTable';
import { PeriodPicker } from './PeriodPicker';
import { TargetPickers } from './TargetPickers';
import { UnscoredPupils } from './UnscoredPupils';

type ColumnScope = MarkScope & { scorer: ScorerType };

interface MarkSheetProps {
  className: string;
  onOpenPupil: (playerId: string) => void;
  onOpenColumn: (scope: ColumnScope) => void;
  onOpenMark: (scope: ColumnScope & { playerId: string }) => void;
  onPlay: () => void;
}

/** A class's marks for every scorer that it has played, ready to copy into a gradebook. */
export function MarkSheet({
  className,
  onOpenPupil,
  onOpenColumn,
  onOpenMark,
  onPlay,
}: MarkSheetProps): ReactElement {
  const { t } = useWords();
  const { wide } = useScreenShape();
  const { pupils, sessions, columnOf } = useMarks(className);
  const [wantedDay, setDay] = useState<Day>();
  const [targets, setTargets] = useState<Partial<Record<ScorerType, string>>>({});

  // The chosen day's sessions may have been deleted since.
  const day = wantedDay && startedOn(wantedDay, sessions).length > 0 ? wantedDay : undefined;
  const columns = SCORER_TYPES.map((scorer) =>
    columnOf(scorer, { day, target: targets[scorer] }),
  ).filter(({ marks }) => marks.size > 0);
  const allMarks = columns.flatMap(({ marks }) => [...marks.values()]);
  const marked = pupils.filter(({ id }) => columns.some(({ marks }) => marks.has(id)));
  const unscored = pupils.filter((pupil) => !marked.includes(pupil));

  return (
    <TextScale max={1.15}>
      <ScrollBody stickyHeaderIndices={[1]}>
        <View className="flex-row flex-wrap gap-2">
          <ClassPicker />
          <TextRoom atLeast={128}>
            <PeriodPicker sessions={sessions} day={day} onChoose={setDay} />
          </TextRoom>
          <LevelsButton className={className} />
        </View>
        <MarkHeadings
          columns={columns}
          onOpen={({ scorer, target }) => onOpenColumn({ scorer, target, day })}
        />
        {columns.length > 0 ? (
          <View className="-mt-3">
            <MarkTable
              pupils={marked}
              columns={columns}
              onOpenPupil={({ id }) => onOpenPupil(id)}

              onOpenMark={({ scorer, target }, { id }) =>
                onOpenMark({ scorer, target, day, playerId: id })
              }
            >
              <UnscoredPupils
                title={t(day ? 'marks.unscoredThatDay' : 'marks.unscored', {
                  count: unscored.length,
                })}
                pupils={unscored}
              />
            </MarkTable>
          </View>
        ) : (
          <EmptyMessage
            icon="table-chart"
            title={t('marks.empty.title')}
            message={t('marks.empty.message')}
          >
            <PlayButton onPress={onPlay} />
          </EmptyMessage>
        )}
        {!wide && allMarks.some(({ level }) => level) && <LevelLegend />}
        {allMarks.some(({ strays }) => strays.length > 0) && (
          <Notice tone="clay" icon="error-outline" message={t('marks.strays')} />
        )}
        <TargetPickers
          columns={columns}
          onChoose={(scorer, target) => setTargets({ ...targets, [scorer]: target })}
        />
      </ScrollBody>
    </TextScale>
  );
}
