import { isMiss, LAYERS, type ImpactKind } from './scorers';
import type { Point } from './table';
import {
  bonusOf,
  COEFFICIENT_FIELDS,
  zoneAt,
  zonesOf,
  type ZoneConfig,
  type ZoneId,
} from './zones';

/** What the pupil recorded. A ball added by a button has no position. */
export interface Ball extends Partial<Point> {
  kind: ImpactKind;
  tSec: number;
}

/** A ball with what it scored. */
export interface Impact extends Ball {
  id: string;
  sessionId: string;
  zoneId?: ZoneId;
  bonusApplied: number;
}

export function hasPosition<B extends Partial<Point>>(ball: B): ball is B & Point {
  return ball.x !== undefined && ball.y !== undefined;
}

function zoneOfBall(config: ZoneConfig, ball: Ball): ZoneId | undefined {
  if (hasPosition(ball)) return zoneAt(config, ball);
  // Wherever a good ball landed, it landed on the half.
  return isMiss(ball.kind) ? undefined : zonesOf(config).find((zone) => zone === 'half');
}

function weightOf(config: ZoneConfig, kind: ImpactKind): number {
  if (isMiss(kind)) return 0;
  const layer = LAYERS.find((candidate) => candidate === kind);
  return layer ? config[COEFFICIENT_FIELDS[layer]] : 1;
}

export function scoreBall(
  session: { id: string; configSnapshot: ZoneConfig },
  ball: Ball,
  index: number,
): Impact {
  const config = session.configSnapshot;
  const zoneId = zoneOfBall(config, ball);
  return {
    id: `${session.id}-${index}`,
    sessionId: session.id,
    x: ball.x,
    y: ball.y,
    kind: ball.kind,
    tSec: ball.tSec,
    zoneId,
    bonusApplied: (zoneId ? bonusOf(config, zoneId) : 1) * weightOf(config, ball.kind),
  };
}
