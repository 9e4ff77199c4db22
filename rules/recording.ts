import { hasPosition, scoreBall, type Ball, type Impact } from './impacts';
import { buttonKinds, isMiss, kindOfTap, type ImpactKind } from './scorers';
import { elapsedSeconds, ranOutOfTime, type OpenSession } from './session';
import { isOnTable, nearestOnTable, roundPoint, type Point } from './table';

const MAX_IMPACTS = 500;

export const isFull = ({ impacts }: OpenSession): boolean => impacts.length >= MAX_IMPACTS;

const takesBalls = (session: OpenSession): boolean =>
  session.state === 'running' && !isFull(session);

/** The latest ball, if no button has been pressed for it. */
function unnamedTap({ impacts, named }: OpenSession): Impact | undefined {
  return named.at(-1) === impacts.length - 1 ? undefined : impacts.at(-1);
}

function withLatest(session: OpenSession, index: number, ball: Ball): OpenSession {
  return {
    ...session,
    impacts: [...session.impacts.slice(0, index), scoreBall(session, ball, index)],
  };
}

function withLatestNamed(session: OpenSession, index: number, ball: Ball): OpenSession {
  return { ...withLatest(session, index, ball), named: [...new Set([...session.named, index])] };
}

export function recordTap(session: OpenSession, tapped: Point): OpenSession {
  if (!takesBalls(session)) return session;
  const point = roundPoint(tapped);
  const kind = kindOfTap(session, isOnTable(point));
  return withLatest(session, session.impacts.length, {
    ...point,
    kind,
    tSec: elapsedSeconds(session),
  });
}

/** A smash was tapped and nobody has said how it ended. The question outlives the beep. */
export function awaitsVerdict(session: OpenSession): boolean {
  const canAnswer = session.state !== 'finished' || ranOutOfTime(session);
  return session.scorerType === 'smash' && canAnswer && unnamedTap(session) !== undefined;
}

/** What a kind's button would do: name the latest ball, add one, or nothing, being disabled. */
export function buttonEffect(session: OpenSession, kind: ImpactKind): 'name' | 'add' | undefined {
  if (!buttonKinds(session).includes(kind)) return undefined;
  if (awaitsVerdict(session)) return 'name';
  if (session.state === 'finished') return undefined;

  const add = takesBalls(session) ? 'add' : undefined;
  switch (kind) {
    case 'smashWon':
    case 'smashLost':
      return add;
    case 'out':
      return unnamedTap(session)?.kind === 'out' ? 'name' : add;
    case 'landed':
      return unnamedTap(session) ? 'name' : undefined;
    default: {
      const latest = session.impacts.at(-1);
      return latest && latest.kind !== 'out' ? 'name' : undefined;
    }
  }
}

export function pressKind(session: OpenSession, kind: ImpactKind): OpenSession {
  const effect = buttonEffect(session, kind);
  const count = session.impacts.length;
  if (effect === 'add')
    return withLatestNamed(session, count, { kind, tSec: elapsedSeconds(session) });

  const latest = session.impacts.at(-1);
  if (!effect || !latest) return session;
  // A good ball tapped off the table clipped its edge.
  const position = hasPosition(latest) && !isMiss(kind) ? nearestOnTable(latest) : undefined;
  return withLatestNamed(session, count - 1, { ...latest, ...position, kind });
}

export const canUndo = ({ state, impacts }: OpenSession): boolean =>
  state !== 'finished' && impacts.length > 0;

export function undo(session: OpenSession): OpenSession {
  if (!canUndo(session)) return session;
  const impacts = session.impacts.slice(0, -1);
  return { ...session, impacts, named: session.named.filter((index) => index < impacts.length) };
}
