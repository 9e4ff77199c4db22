import { isLayer, isMiss, type ImpactKind, type ZoneId } from './scorers';
import type { Point } from './table';
import { bonusOf, COEFFICIENT_FIELDS, zoneAt, zonesOf, type ZoneConfig } from './zones';

/** What the pupil recorded. A ball added by a button has no position. */
export interface Ball extends Partial<Point> {
  kind: ImpactKind;
  tSec: number;
}

/** A ball with what it scored. */
export interface Impact extends Ball {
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
  return isLayer(kind) ? config[COEFFICIENT_FIELDS[kind]] : 1;
}

export function scoreBall<B extends Ball>(config: ZoneConfig, ball: B): B & Impact {
  const zoneId = zoneOfBall(config, ball);
  const bonus = zoneId ? bonusOf(config, zoneId) : 1;
  return { ...ball, zoneId, bonusApplied: bonus * weightOf(config, ball.kind) };
}
