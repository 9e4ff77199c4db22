import type { ReactNode } from 'react';

import { Advice } from '@/components/results/Advice';
import { MissRow } from '@/components/results/MissRow';
import { RowGroup } from '@/components/shared/RowGroup';
import { PlacementGrid } from '@/components/table/PlacementGrid';
import { WholeTable } from '@/components/table/WholeTable';
import { missesOver } from '@/rules/misses';
import { sumPlacements } from '@/rules/placement';
import type { Session } from '@/rules/session';
import { missCount } from '@/rules/tally';

const HEIGHT_AROUND_GRID = 260;

/** Where the balls of several sessions went. The zone outlined is that of the latest. */
export function PlacementSummary({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const latest = sessions.at(-1);
  if (!latest) return null;
  return (
    <>
      <WholeTable leaves={HEIGHT_AROUND_GRID}>
        <PlacementGrid
          placement={sumPlacements(sessions.map(({ placement }) => placement))}
          config={latest.configSnapshot}
        />
      </WholeTable>
      {sessions.some(missCount) && (
        <RowGroup>
          <MissRow scorer={latest.scorerType} misses={missesOver(sessions)} />
        </RowGroup>
      )}
      <Advice scorer={latest.scorerType} sessions={sessions} />
    </>
  );
}
