import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { hasPosition, type Ball } from '@/rules/impacts';
import { clamp } from '@/rules/numbers';
import { IMPACT_KINDS, isMiss, type ImpactKind } from '@/rules/scorers';
import { isOnTable, type Point } from '@/rules/table';

import { circle, MARKS } from './marks';
import type { Projection } from './projection';

const RING = circle(70);
const EDGE = 40;

/** Misses with no position share a corner of the margin. */
const cornerSpot = (index: number): Point => ({
  x: 80 + 62 * (index % 2),
  y: index % 4 < 2 ? 80 : 142,
});

interface Drawing {
  paths: Partial<Record<ImpactKind, string>>;
  latest?: { at: string; mark: ImpactKind };
}

function draw(balls: readonly Ball[], { toDiagram, width, height }: Projection): Drawing {
  const drawing: Drawing = { paths: {} };
  let inCorner = 0;
  for (const ball of balls) {
    const placed = hasPosition(ball);
    drawing.latest = undefined;
    if (!placed && !isMiss(ball.kind)) continue;
    const { x, y } = placed ? toDiagram(ball) : cornerSpot(inCorner++);
    const at = `M${clamp(x, EDGE, width - EDGE)} ${clamp(y, EDGE, height - EDGE)}`;
    const mark = placed && isOnTable(ball) ? ball.kind : 'out';
    drawing.paths[mark] = (drawing.paths[mark] ?? '') + at + MARKS[mark].shape;
    drawing.latest = { at, mark };
  }
  return drawing;
}

const KindPath = memo(function KindPath({
  kind,
  path,
}: {
  kind: ImpactKind;
  path: string;
}): ReactElement {
  return <Path d={path} {...MARKS[kind].paint} testID={`marks-${kind}`} />;
});

interface BallMarksProps {
  balls: readonly Ball[];
  projection: Projection;
  ringLatest?: boolean;
}

/** One path a kind, so that the 500th ball costs no more nodes than the first. */
export function BallMarks({ balls, projection, ringLatest }: BallMarksProps): ReactElement {
  const { paths, latest } = draw(balls, projection);
  return (
    <>
      {IMPACT_KINDS.map(
        (kind) => paths[kind] && <KindPath key={kind} kind={kind} path={paths[kind]} />,
      )}
      {ringLatest && (
        <Path
          d={latest ? latest.at + RING : 'M0 0'}
          fill="none"
          stroke={latest?.mark === 'out' ? colors.error[700] : colors.table.line}
          strokeWidth={10}
          testID="ring"
        />
      )}
    </>
  );
}
