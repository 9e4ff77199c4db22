import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FitTable } from '@/components/table/FitTable';
import { projectionFor } from '@/components/table/projection';
import { TableDiagram } from '@/components/table/TableDiagram';
import { Card } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { isFull } from '@/rules/recording';
import { isOnTable, roundPoint, type QuarterTurns } from '@/rules/table';
import type { ZoneConfig } from '@/rules/zones';

import { BallSpots } from './BallSpots';
import { LiveMarks } from './LiveMarks';
import { useTouchTarget } from './TouchSurface';

/** Says why the table takes no taps. */
function Veil(): ReactNode {
  const { t } = useWords();
  const paused = useOpenSession(({ state }) => state === 'paused');
  const full = useOpenSession(isFull);
  if (!paused && !full) return null;
  const reason = full ? 'full' : 'paused';
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center rounded-xl bg-typography-900/40 p-3">
      <Card role="alert" className="max-w-full">
        <Text variant="heading" className="text-center">
          {t(`live.${reason}.title`)}
        </Text>
        <Hint className="text-center">{t(`live.${reason}.hint`)}</Hint>
      </Card>
    </View>
  );
}

export function LiveTable({
  config,
  turns,
}: {
  config: ZoneConfig;
  turns: QuarterTurns;
}): ReactElement {
  const { t, say } = useWords();
  const { live } = useServices();
  const projection = projectionFor(turns);

  const diagram = useTouchTarget((spot) => {
    const point = roundPoint(projection.toTable(spot));
    const onTable = isOnTable(point);
    if (onTable) live.tap(point);
    // The margin waits for the release: a thumb that grips the tablet is not an out ball.
    return () => !onTable && live.tap(point);
  });

  return (
    <FitTable projection={projection}>
      <TableDiagram
        ref={diagram}
        projection={projection}
        label={t('table.inWords', { zones: say.zones(config) })}
        config={config}
        testID="table"
      >
        <LiveMarks projection={projection} />
        <BallSpots projection={projection} />
        <Veil />
      </TableDiagram>
    </FitTable>
  );
}
