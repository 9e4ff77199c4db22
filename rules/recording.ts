import { ballsOf, elapsedSeconds, scoresBoth, type Bout, type LoggedBall } from './bout';
import { hasPosition, scoreBall, type Ball } from './impacts';
import { buttonKinds, hasLayers, isMiss, recordedKinds, SCORERS, type ImpactKind } from './scorers';
import { isNearTable, isOnTable, nearestOnTable, roundPoint, type Point } from './table';

const MAX_BALLS_A_SIDE = 500;

/** What each button does when the latest ball already has its name. */
const ONCE_NAMED: Record<ImpactKind, 'rename' | 'add' | 'nothing'> = {
  exchange: 'rename',
  point: 'rename',
  winner: 'rename',
  smashWon: 'add',
  smashLost: 'add',
  out: 'add',
  landed: 'nothing',
};

function placesLeft(bout: Bout, side: number): number {
  const places = bout.limit.kind === 'balls' ? bout.limit.balls : MAX_BALLS_A_SIDE;
  return places - ballsOf(bout, side).length;
}

export const isFull = (bout: Bout, side: number): boolean => placesLeft(bout, side) <= 0;

const takesBalls = (bout: Bout, side: number): boolean =>
  bout.state === 'running' && !isFull(bout, side);

function append(bout: Bout, ball: Omit<Ball, 'tSec'> & Pick<LoggedBall, 'hitter' | 'named'>): Bout {
  const scored = scoreBall(bout.configSnapshot, { ...ball, tSec: elapsedSeconds(bout) });
  return { ...bout, balls: [...bout.balls, scored] };
}

function amend(bout: Bout, ball: LoggedBall, changes: Partial<LoggedBall>): Bout {
  const amended = scoreBall(bout.configSnapshot, { ...ball, ...changes });
  return { ...bout, balls: bout.balls.map((other) => (other === ball ? amended : other)) };
}

export function recordTap(bout: Bout, tapped: Point, hitter: number): Bout {
  const point = roundPoint(tapped);
  const kind = recordedKinds(bout).find((each) => isMiss(each) !== isOnTable(point));
  // A diagram that has no size yet gives no point, and the stored bout could not be read back.
  if (!kind || !Number.isFinite(point.x + point.y) || !takesBalls(bout, hitter)) return bout;
  return append(bout, { ...point, kind, hitter, named: false });
}

/** The latest ball. When a miss ends a rally of two, it is the ball that won the point, if any. */
export function ballToName(bout: Bout): LoggedBall | undefined {
  const latest = bout.balls.at(-1);
  const endsRally = latest && isMiss(latest.kind) && scoresBoth(bout) && hasLayers(bout.scorerType);
  if (!endsRally) return latest;
  const opposite = bout.balls.findLast(({ hitter }) => hitter !== latest.hitter);
  return opposite && !isMiss(opposite.kind) ? opposite : undefined;
}

/** A smash was tapped and nobody has said how it ended. The question outlives the beep. */
export function awaitsVerdict({ scorerType, balls, endReason }: Bout): boolean {
  const isUnnamed = balls.at(-1)?.named === false;
  return SCORERS[scorerType].hit === 'won' && isUnnamed && endReason !== 'stopped';
}

function isAbout(kind: ImpactKind, ball: LoggedBall): boolean {
  // After a tap on the table, Out is about the next ball, which missed.
  if (kind === 'out' && !isMiss(ball.kind)) return false;
  return !ball.named || ONCE_NAMED[kind] === 'rename';
}

/** A miss turns good only as an edge ball: just tapped, and just off the table. */
function canBecome(ball: LoggedBall, kind: ImpactKind): boolean {
  if (isMiss(kind) || !isMiss(ball.kind)) return true;
  return !ball.named && hasPosition(ball) && isNearTable(ball);
}

/** What a kind's button would do: name a ball, add one, or nothing, being disabled. */
export function buttonEffect(bout: Bout, kind: ImpactKind): 'name' | 'add' | undefined {
  const isOver = bout.state === 'finished' && !awaitsVerdict(bout);
  if (isOver || !buttonKinds(bout).includes(kind)) return undefined;
  const ball = ballToName(bout);
  if (ball && isAbout(kind, ball)) return canBecome(ball, kind) ? 'name' : undefined;
  // With two players, a button cannot tell whose ball it would add.
  return ONCE_NAMED[kind] === 'add' && !scoresBoth(bout) && takesBalls(bout, 0) ? 'add' : undefined;
}

export function pressKind(bout: Bout, kind: ImpactKind): Bout {
  const effect = buttonEffect(bout, kind);
  if (effect === 'add') return append(bout, { kind, hitter: 0, named: true });
  const ball = ballToName(bout);
  if (!effect || !ball) return bout;
  const position = hasPosition(ball) && !isMiss(kind) ? nearestOnTable(ball) : undefined;
  return amend(bout, ball, { ...position, kind, named: true });
}

export const canUndo = ({ state, balls }: Bout): boolean =>
  state !== 'finished' && balls.length > 0;

/** The ball that is left counts as named, so that the next button cannot spoil it. */
export function undo(bout: Bout): Bout {
  if (!canUndo(bout)) return bout;
  const shorter = { ...bout, balls: bout.balls.slice(0, -1) };
  const latest = shorter.balls.at(-1);
  return latest ? amend(shorter, latest, { named: true }) : shorter;
}

/**
 * Makes a move as of when the log had `ballCount` balls, and keeps the later ones. A press counts
 * when its finger lifts, yet it is not about a ball that another finger tapped meanwhile.
 */
export function backdate(bout: Bout, ballCount: number, move: (bout: Bout) => Bout): Bout {
  const earlier = { ...bout, balls: bout.balls.slice(0, ballCount) };
  const moved = move(earlier);
  const joined = { ...moved, balls: [...moved.balls, ...bout.balls.slice(ballCount)] };
  const fits = bout.sides.every((_, side) => placesLeft(joined, side) >= 0);
  return moved !== earlier && fits ? joined : bout;
}
