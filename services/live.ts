import { createStore, type StoreApi } from 'zustand/vanilla';

import * as bouts from '@/rules/bout';
import type { Bout, Side } from '@/rules/bout';
import { classOf } from '@/rules/class-names';
import type { Lineup } from '@/rules/lineup';
import { backdate, pressKind, recordTap, undo } from '@/rules/recording';
import type { ImpactKind } from '@/rules/scorers';
import type { Conditions } from '@/rules/session';
import type { Point } from '@/rules/table';

import { runBoutClock } from './bout-clock';
import type { ClassService } from './classes';
import { newId } from './ids';
import type { PlayerService } from './players';
import type { Device } from './ports';
import type { SessionService } from './sessions';
import type { SettingsService } from './settings';
import { applyChange, type Change } from './storage/change';
import { boutCodec } from './storage/codecs/bouts';
import { openCollection } from './storage/collection';
import type { Storage } from './storage/storage';
import type { Writer } from './storage/write-queue';

/** The moves that change the log of balls. */
export interface Recorder {
  tap(point: Point, hitter: number): void;
  press(kind: ImpactKind): void;
  undo(): void;
}

/** Where in the log a finger landed. */
interface Landing {
  ballCount: number;
  next?: Landing;
}

/** The one open bout, from Start until it is saved or discarded. */
export interface LiveService {
  state: StoreApi<Bout | undefined>;
  /** Takes a lineup for each scored player. Does nothing while a bout is open. */
  start(conditions: Conditions, lineups: readonly Lineup[]): void;
  /** Taken as a finger lands. Its moves come before any ball recorded while that finger is down. */
  recorder(): Recorder;
  pause(): void;
  resume(): void;
  end(): void;
  swapEnds(): void;
  reassign(side: number, playerId: string): void;
  /** The bout stays open until it is wholly stored. */
  save(): Promise<boolean>;
  discard(): void;
  /** A side that is removed takes its balls along. */
  changeSides(writer: Writer, change: Change<Side>): Promise<void>;
  dropSetAside(): void;
}

interface Entities {
  players: PlayerService;
  classes: ClassService;
  sessions: SessionService;
  settings: SettingsService;
}

export async function openLive(
  storage: Storage,
  device: Device,
  { players, classes, sessions, settings }: Entities,
): Promise<LiveService> {
  const { clock, haptics } = device;
  // It holds a second bout only if an unreadable one reads again. That one waits its turn.
  const open = openCollection(storage, { name: 'open', codec: boutCodec });
  const state = createStore<Bout | undefined>(() => open.state.getState().at(-1));
  open.state.subscribe((all) => state.setState(all.at(-1), true));

  function play(move: (bout: Bout, now: number) => Bout, onAccepted?: () => void): void {
    const before = state.getState();
    if (!before) return;
    const now = clock.monotonic();
    const timed = bouts.advance(before, now);
    const after = move(timed, now);
    if (after !== before) void open.put([after]);
    if (after !== timed) onAccepted?.();
  }

  const countBalls = (): number => state.getState()?.balls.length ?? 0;
  let latestLanding: Landing = { ballCount: 0 };

  function recorder(): Recorder {
    const landing: Landing = { ballCount: countBalls() };
    latestLanding.next = landing;
    latestLanding = landing;

    function record(move: (bout: Bout) => Bout, pulse = haptics.ball): void {
      const before = countBalls();
      play((bout) => backdate(bout, landing.ballCount, move), pulse);
      // The fingers that landed after this one come after its ball too.
      for (let later = landing.next; later; later = later.next)
        later.ballCount += countBalls() - before;
    }

    return {
      tap: (point, hitter) => record((bout) => recordTap(bout, point, hitter)),
      press: (kind) => record((bout) => pressKind(bout, kind)),
      undo: () => record(undo, haptics.undo),
    };
  }

  function start(conditions: Conditions, lineups: readonly Lineup[]): void {
    const player = lineups[0] && players.find(lineups[0].playerId);
    if (state.getState() || !player) return;
    const sides = lineups.map((lineup) => ({ ...lineup, sessionId: newId(device) }));
    const started = {
      ...conditions,
      sides,
      id: newId(device),
      startedAt: clock.now().toISOString(),
    };
    void open.put([bouts.start(started, clock.monotonic())]);
    classes.adoptDrill(classOf(player), conditions.scorerType);
  }

  const close = (id: string | undefined): void => void open.removeWhere((bout) => bout.id === id);

  async function save(): Promise<boolean> {
    const asked = state.getState();
    if (asked?.state !== 'finished') return false;
    return storage.queue.run('close', async (writer) => {
      const bout = state.getState();
      if (bout?.id !== asked.id) return sessions.sweep(writer);
      await sessions.add(writer, bout);
      close(bout.id);
    });
  }

  function discard(): void {
    close(state.getState()?.id);
    // Takes the place of a Save that failed.
    void storage.queue.run('close', sessions.sweep);
  }

  function changeSides(writer: Writer, change: Change<Side>): Promise<void> {
    void open.update((bout) => {
      const sides = applyChange(bout.sides, change);
      if (!sides) return bout;
      return sides.length > 0 ? bouts.withSides(bout, sides) : undefined;
    });
    return open.flush(writer);
  }

  const isSaved = ({ sessionId }: Side): boolean =>
    sessions.state.getState().some(({ id }) => id === sessionId);

  // A kill in the middle of Save leaves a bout both saved and open.
  for (const { id, sides } of open.state.getState()) {
    await sessions.load();
    if (sides.some(isSaved)) close(id);
  }

  runBoutClock(device, settings, { state, store: (bout) => void open.put([bout]) });
  device.activity.onChange((inForeground) => !inForeground && play(bouts.pause));

  return {
    state,
    start,
    recorder,
    pause: () => play(bouts.pause),
    resume: () => play(bouts.resume),
    end: () => play(bouts.end),
    swapEnds: () => play(bouts.swapEnds),
    reassign: (side, playerId) => play((bout) => bouts.reassign(bout, side, playerId)),
    save,
    discard,
    changeSides,
    dropSetAside: open.dropSetAside,
  };
}
