import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BallMarks } from '@/components/table/BallMarks';
import { FitTable } from '@/components/table/FitTable';
import { projectionFor, type Projection } from '@/components/table/projection';
import { TableDiagram } from '@/components/table/TableDiagram';
import { TableLayer } from '@/components/table/TableLayer';
import { Card } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { isFull } from '@/rules/recording';
import { isOnTable, roundPoint, type QuarterTurns } from '@/rules/table';
import type { ZoneConfig } from '@/rules/zones';

import { BallSpots } from './BallSpots';
import { useTouchTarget } from './TouchSurface';

function LiveMarks({ projection }: { projection: Projection }): ReactElement {
  const balls = useOpenSession(({ impacts }) => impacts) ?? [];
  return <BallMarks balls={balls} projection={projection} ringLatest />;
}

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
    // The margin waits for the release: a thumb that grips the tablet is not an out ball.
    if (!isOnTable(point)) return () => live.tap(point);
    live.tap(point);
    return undefined;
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
        <TableLayer projection={projection}>
          <LiveMarks projection={projection} />
        </TableLayer>
        <BallSpots projection={projection} />
        <Veil />
      </TableDiagram>
    </FitTable>
  );
}
