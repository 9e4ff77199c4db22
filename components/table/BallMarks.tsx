import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { groupBy } from '@/rules/collections';
import { hasPosition, type Ball, type Impact } from '@/rules/impacts';
import { isMiss } from '@/rules/scorers';
import { isOnTable, type Point } from '@/rules/table';

import { circle, MARKS } from './marks';
import type { Projection } from './projection';
import { TableLabel } from './TableLabels';

const RING = circle(56);
const UNTAPPED_CORNER: Point = { x: 72, y: 64 };

const moveTo = ({ x, y }: Point): string => `M${x} ${y}`;

interface BallMarksProps {
  balls: readonly Ball[];
  projection: Projection;
}

/** One path a kind, so that the 500th ball costs no more nodes than the first. */
export function BallMarks({ balls, projection }: BallMarksProps): ReactNode {
  const byMark = groupBy(balls.filter(hasPosition), (ball) =>
    isOnTable(ball) ? ball.kind : 'out',
  );
  return [...byMark].map(([kind, alike]) => (
    <Path
      key={kind}
      d={alike.map((ball) => moveTo(projection.toMark(ball)) + MARKS[kind].shape).join('')}
      {...MARKS[kind].paint}
      testID={`marks-${kind}`}
    />
  ));
}

/** The misses that a button added, as one cross with their count. */
export function UntappedMisses({ count = 0 }: { count?: number }): ReactNode {
  return (
    count > 0 && (
      <G testID="untapped-misses">
        <Path d={moveTo(UNTAPPED_CORNER) + MARKS.out.shape} {...MARKS.out.paint} />
        <TableLabel
          x={UNTAPPED_CORNER.x + 68}
          y={50}
          size={68}
          anchor="start"
          color={colors.danger.DEFAULT}
        >
          {String(count)}
        </TableLabel>
      </G>
    )
  );
}

function ringColor({ kind, zoneId }: Impact): string {
  if (isMiss(kind)) return colors.danger.DEFAULT;
  return zoneId ? colors.ink : colors.card;
}

export function BallRing({
  ball,
  projection,
}: {
  ball: Impact;
  projection: Projection;
}): ReactElement | null {
  if (!hasPosition(ball) && !isMiss(ball.kind)) return null;
  const centre = hasPosition(ball) ? projection.toMark(ball) : UNTAPPED_CORNER;
  return (
    <Path
      d={moveTo(centre) + RING}
      fill="none"
      stroke={ringColor(ball)}
      strokeWidth={10}
      testID="ring"
    />
  );
}
