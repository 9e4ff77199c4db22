import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { BallMarks, BallRing, UntappedMisses } from '@/components/table/BallMarks';
import type { Projection } from '@/components/table/projection';
import { TableCanvas } from '@/components/table/TableCanvas';
import { useBout } from '@/hooks/useBout';
import { ballsOf, type Bout, type LoggedBall } from '@/rules/bout';
import { hasPosition } from '@/rules/impacts';
import { isMiss } from '@/rules/scorers';

const BATCH = 20;

interface LiveMarksProps {
  side: number;
  projection: Projection;
}

/** Where the last few balls begin. */
const firstRecent = (balls: readonly LoggedBall[]): number =>
  Math.trunc((balls.length - 1) / BATCH) * BATCH;

function olderBalls(bout: Bout, side: number): LoggedBall[] {
  const balls = ballsOf(bout, side);
  return balls.slice(0, firstRecent(balls));
}

function OlderMarks({ side, projection }: LiveMarksProps): ReactElement {
  const balls = useBout(useShallow((bout: Bout) => olderBalls(bout, side)));
  return <BallMarks balls={balls ?? []} projection={projection} />;
}

function RecentMarks({ side, projection }: LiveMarksProps): ReactElement {
  const log = useBout(({ balls }) => balls) ?? [];

  const balls = ballsOf({ balls: log }, side);
  const latest = log.at(-1);
  return (
    <>
      <BallMarks balls={balls.slice(firstRecent(balls))} projection={projection} />
      <UntappedMisses
        count={balls.filter((ball) => isMiss(ball.kind) && !hasPosition(ball)).length}
      />
      {latest?.hitter === side && <BallRing ball={latest} projection={projection} />}
    </>
  );
}

/** A tap redraws only the last few balls, however many came before. */
export function LiveMarks(props: LiveMarksProps): ReactElement {
  return (
    <>
      <TableCanvas projection={props.projection}>
        <OlderMarks {...props} />
      </TableCanvas>
      <TableCanvas changing projection={props.projection}>
        <RecentMarks {...props} />
      </TableCanvas>
    </>
  );
}
