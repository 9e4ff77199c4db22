import type { ReactElement, ReactNode } from 'react';

import { FitTable } from '@/components/table/FitTable';
import { projectionFor } from '@/components/table/projection';
import { TableDiagram } from '@/components/table/TableDiagram';
import { BRIEF_TOUCH_MS } from '@/components/touch/timing';
import { useTouchTarget } from '@/components/touch/useTouchTarget';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { isOnTable, roundPoint, type QuarterTurns } from '@/rules/table';
import type { ZoneConfig } from '@/rules/zones';

import { BallSpots } from './BallSpots';
import { LiveMarks } from './LiveMarks';
import { sideLook } from './side-looks';
import { TableNotice } from './TableNotice';

/** Two halves meet at their nets. Indexed by quarter turns. */
const TOWARDS_THE_NET = [
  'items-center justify-end',
  'items-start justify-center',
  'items-center justify-start',
  'items-end justify-center',
];

interface LiveTableProps {
  config: ZoneConfig;
  turns: QuarterTurns;
  /** When both players are scored: the one whose shots land on this half. */
  hitter?: { side: number; name: string };
  children?: ReactNode;
}

export function LiveTable({ config, turns, hitter, children }: LiveTableProps): ReactElement {
  const { t, say } = useWords();
  const { live } = useServices();
  const projection = projectionFor(turns);
  const side = hitter?.side ?? 0;
  const { suffix, ground } = sideLook(side);

  const diagram = useTouchTarget(({ spot }) => {
    const point = roundPoint(projection.toTable(spot));
    const recorder = live.recorder();
    if (isOnTable(point)) return void recorder.tap(point, side);
    // The margin waits for the release: a thumb that grips the tablet is not an out ball.
    return {
      onRelease: (heldMs = Infinity) => heldMs < BRIEF_TOUCH_MS && recorder.tap(point, side),
    };
  });

  return (
    <FitTable projection={projection} className={hitter && TOWARDS_THE_NET[turns]}>
      <TableDiagram
        ref={diagram}
        projection={projection}
        label={joinDetails(hitter?.name, t('table.description', { zones: say.zones(config) }))}
        config={config}
        hitter={hitter && { name: hitter.name, ground }}
        testID={hitter ? `table${suffix}` : 'table'}
      >
        <LiveMarks side={side} projection={projection} />
        <BallSpots
          projection={projection}
          hitterName={hitter?.name}
          onPress={(point) => live.recorder().tap(point, side)}
        />
        {children}
        <TableNotice side={side} />
      </TableDiagram>
    </FitTable>
  );
}
