import type { ReactElement } from 'react';

import { BallMarks } from '@/components/table/BallMarks';
import type { Projection } from '@/components/table/projection';
import { TableLayer } from '@/components/table/TableLayer';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useServices } from '@/hooks/useServices';
import type { OpenSession } from '@/rules/session';

const BATCH = 20;

// Never the latest ball, which a button can still change.
const settledCount = ({ impacts }: OpenSession): number =>
  Math.trunc((impacts.length - 1) / BATCH) * BATCH;

function SettledMarks({ projection }: { projection: Projection }): ReactElement {
  const { live } = useServices();
  const count = useOpenSession(settledCount);
  return (
    <BallMarks
      balls={live.state.getState()?.impacts.slice(0, count) ?? []}
      projection={projection}
    />
  );
}

function RecentMarks({ projection }: { projection: Projection }): ReactElement {
  const count = useOpenSession(settledCount);
  const balls = useOpenSession(({ impacts }) => impacts) ?? [];
  return <BallMarks balls={balls.slice(count)} projection={projection} ringLatest />;
}

/** A tap redraws only the last few balls, however many came before. */
export function LiveMarks({ projection }: { projection: Projection }): ReactElement {
  return (
    <>
      <TableLayer projection={projection}>
        <SettledMarks projection={projection} />
      </TableLayer>
      <TableLayer projection={projection} changesOften>
        <RecentMarks projection={projection} />
      </TableLayer>
    </>
  );
}
