import { pause, type Bout, type LoggedBall } from '@/rules/bout';
import { scoreBall } from '@/rules/impacts';
import * as format from '@/services/storage/formats/format-2';

import { decodeBall, encodeBall } from './balls';
import { validated, type Codec } from './codec';

function encodeBout({ measuredAt, ...bout }: Bout): unknown {
  return {
    ...bout,
    elapsedMs: Math.floor(bout.elapsedMs),
    balls: bout.balls.map((ball) => [ball.hitter, Number(ball.named), ...encodeBall(ball)]),
  };
}

/** A bout that was running comes back paused. */
function decodeBout(record: unknown): Bout | undefined {
  const stored = validated(format.bout, record);
  if (!stored) return undefined;
  const balls = stored.balls.flatMap(([hitter = 0, named, ...numbers]): LoggedBall[] => {
    const ball = stored.sides[hitter] && decodeBall(numbers);
    return ball ? [scoreBall(stored.configSnapshot, { ...ball, hitter, named: named === 1 })] : [];
  });
  const isWhole = balls.length === stored.balls.length;
  return isWhole ? pause({ ...stored, measuredAt: 0, balls }) : undefined;
}

export const boutCodec: Codec<Bout> = {
  decoder: () => decodeBout,
  encode: (bouts) => ({ records: bouts.map(encodeBout) }),
};
