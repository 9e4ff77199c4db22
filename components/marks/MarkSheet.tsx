import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListBody } from '@/components/layout/ListBody';
import { TextRoom } from '@/components/layout/TextRoom';
import { ClassPicker } from '@/components/players/ClassPicker';
import { EmptyMessage } from '@/components/shared/EmptyMessage';
import { Notice } from '@/components/shared/Notice';
import { PlayButton } from '@/components/shared/PlayButton';
import { RowGroupSlice } from '@/components/shared/RowGroup';
import { TextScale } from '@/components/ui/TextScale';
import { useMarks } from '@/hooks/useMarks';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { startedOn, type Day } from '@/rules/days';
import { MIN_BALLS_FOR_LEVEL } from '@/rules/levels';
import type { MarkColumn, MarkScope } from '@/rules/marks';
import type { Player } from '@/rules/players';
import { SCORER_TYPES, type ScorerType } from '@/rules/scorers';

import { LevelLegend } from './LevelBadge';
import { LevelsButton } from './LevelsButton';
import { PeriodPicker } from './PeriodPicker';
import { MarkHeadings, MarkLine } from './SheetLines';
import { TargetPickers } from './TargetPickers';
import { UnscoredPupils } from './UnscoredPupils';

/** The list's first item, which sticks to the top while the controls above it scroll away. */
const HEADINGS = { id: 'headings' };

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
  const hasLevels = allMarks.some(({ level }) => level);
  const marked = pupils.filter(({ id }) => columns.some(({ marks }) => marks.has(id)));
  const unscored = pupils.filter((pupil) => !marked.includes(pupil));

  const scopeOf = ({ scorer, target }: MarkColumn): ColumnScope => ({ scorer, target, day });

  const controls = (
    <View className="flex-row flex-wrap gap-2 py-1">
      <ClassPicker />
      <TextRoom atLeast={128}>
        <PeriodPicker sessions={sessions} day={day} onChoose={setDay} />
      </TextRoom>
      <LevelsButton className={className} />
    </View>
  );
  const line = (pupil: Player): ReactElement => (
    <RowGroupSlice first={pupil === marked[0]} last={pupil === marked.at(-1)}>
      <MarkLine
        pupil={pupil}
        columns={columns}
        onOpenPupil={() => onOpenPupil(pupil.id)}
        onOpenMark={(column) => onOpenMark({ ...scopeOf(column), playerId: pupil.id })}
      />
    </RowGroupSlice>
  );
  const headings = (
    <MarkHeadings columns={columns} onOpen={(column) => onOpenColumn(scopeOf(column))} />
  );
  const notes = (
    <View className="gap-3 pt-3">
      <UnscoredPupils
        title={t(day ? 'marks.unscoredThatDay' : 'marks.unscored', { count: unscored.length })}
        pupils={unscored}
      />
      {hasLevels && !wide && <LevelLegend />}
      {!hasLevels && <Notice message={t('marks.noLevels', { min: MIN_BALLS_FOR_LEVEL })} />}
      {allMarks.some(({ strays }) => strays.length > 0) && (
        <Notice tone="clay" icon="error-outline" message={t('marks.strays')} />
      )}
      <TargetPickers
        columns={columns}
        onChoose={(scorer, target) => setTargets({ ...targets, [scorer]: target })}
      />
    </View>
  );
  const noMarks = (
    <EmptyMessage
      icon="table-chart"
      title={t('marks.empty.title')}
      message={t('marks.empty.message')}
    >
      <PlayButton onPress={onPlay} />
    </EmptyMessage>
  );

  return (
    <TextScale max={1.15}>
      <ListBody<Player | typeof HEADINGS>
        data={[HEADINGS, ...marked]}
        renderItem={({ item }) => ('name' in item ? line(item) : headings)}
        stickyHeaderIndices={[1]}
        ListHeaderComponent={controls}
        ListFooterComponent={columns.length > 0 ? notes : noMarks}
      />
    </TextScale>
  );
}
