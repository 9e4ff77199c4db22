import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { LinePicker } from '@/components/progress/LinePicker';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Segments } from '@/components/ui/Segments';
import { Hint, Strong } from '@/components/ui/Text';
import { usePupilsOf } from '@/hooks/useClasses';
import { useReference } from '@/hooks/useReference';
import { useSessionsOf } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import type { MarkColumn } from '@/rules/marks';
import { chosenLine, linesOf } from '@/rules/progress';
import { rankPupils, SORT_ORDERS, type RankedPupil, type SortOrder } from '@/rules/ranking';
import type { Metric } from '@/rules/session';

import { MarkLevel } from './LevelBadge';

interface RankedRowProps {
  pupil: RankedPupil;
  metric: Metric;
  onPress: () => void;
}

function RankedRow({
  pupil: { player, mark, trend },
  metric,
  onPress,
}: RankedRowProps): ReactElement {
  const { t, format, say } = useWords();
  const { first, latest, change } = trend;
  const progress =
    change === undefined
      ? undefined
      : t('marks.fromTo', {
          first: say.value(metric, first?.value),
          latest: say.value(metric, latest?.value),
          change: say.change(metric, change),
        });
  return (
    <Row
      title={player.name}
      subtitle={progress}
      trailing={
        <View className="items-end">
          <Strong size="small">{format.ratio(mark.percent)}</Strong>
          <MarkLevel mark={mark} />
        </View>
      }
      onPress={onPress}
      testID="ranking-row"
    />
  );
}

interface ClassRankingProps {
  className: string;
  column: MarkColumn;
  onOpenPupil: (playerId: string) => void;
}

/** A class at one scorer: each pupil's mark and progress, in the order chosen. */
export function ClassRanking({ className, column, onOpenPupil }: ClassRankingProps): ReactNode {
  const { t } = useWords();
  const { scorer } = column;
  const pupils = usePupilsOf(className);
  const lines = linesOf(useSessionsOf(pupils, scorer));
  const reference = useReference(className, scorer);
  const [order, setOrder] = useState<SortOrder>('result');
  const [lineKey, setLineKey] = useState<string>();
  const line = chosenLine(lines, lineKey);
  if (!line) return null;

  return (
    <>
      <Segments
        label={t('marks.sortBy')}
        options={SORT_ORDERS}
        chosen={order}
        nameOf={(option) => t(`marks.order.${option}`)}
        testIdOf={(option) => `order-${option}`}
        onChoose={setOrder}
      />
      <View className="-my-2 flex-row flex-wrap items-center gap-x-2">
        <Hint>{t('marks.progressOf')}</Hint>
        <LinePicker scorer={scorer} lines={lines} chosen={line} onChoose={setLineKey} />
      </View>
      <RowGroup>
        {rankPupils(pupils, { column, line, reference, order }).map((pupil) => (
          <RankedRow
            key={pupil.player.id}
            pupil={pupil}
            metric={line.metric}
            onPress={() => onOpenPupil(pupil.player.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
