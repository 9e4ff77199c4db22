import type { StoreApi } from 'zustand/vanilla';

import { pressKind, recordTap, undo } from '@/rules/recording';
import type { ImpactKind } from '@/rules/scorers';
import {
  advance,
  elapsedSeconds,
  end,
  pause,
  ranOutOfTime,
  resume,
  start,
  type OpenSession,
  type SessionPlan,
} from '@/rules/session';
import type { Point } from '@/rules/table';

import { newId } from './ids';
import type { Device } from './ports';
import type { SessionService } from './sessions';
import type { SettingsService } from './settings';
import { encodeOpenSession, openSessionSchema } from './storage/schemas/open-session';
import type { Storage } from './storage/storage';
import { openStoredValue } from './storage/stored-value';

const CLOCK_STORED_EVERY_SEC = 3;

/** The one open session, from Start until it is saved or discarded. */
export interface LiveService {
  state: StoreApi<OpenSession | undefined>;
  /** Does nothing while a session is open. */
  start(plan: SessionPlan): void;
  tap(point: Point): void;
  press(kind: ImpactKind): void;
  undo(): void;
  pause(): void;
  resume(): void;
  end(): void;
  reassign(playerId: string): void;
  forgetOpponent(): void;
  /** The session stays open until it is wholly stored. */
  save(): Promise<boolean>;
  discard(): void;
  /** For a task of the write queue. */
  writeWithout(unwanted: (session: OpenSession) => boolean): Promise<void>;
  flush(): Promise<void>;
}

type Move = (session: OpenSession, now: number) => OpenSession;

export async function openLive(
  storage: Storage,
  device: Device,
  { sessions, settings }: { sessions: SessionService; settings: SettingsService },
): Promise<LiveService> {
  const { clock, haptics, keepAwake, sound } = device;
  const { state, set, flush, removeWaiting } = await openStoredValue<OpenSession | undefined>(
    storage,
    {
      collection: 'open',
      schema: openSessionSchema,
      initial: undefined,
      encode: (session) => session && encodeOpenSession(session),
    },
  );
  let nextTick: ReturnType<typeof setTimeout> | undefined;

  function play(move: Move, onAccepted?: () => void): void {
    const before = state.getState();
    if (!before) return;
    const now = clock.monotonic();
    const timed = advance(before, now);
    const after = move(timed, now);
    if (after !== before) void set(after);
    if (after !== timed) onAccepted?.();
  }

  function tick(): void {
    nextTick = undefined;
    const before = state.getState();
    if (before?.state !== 'running') return;
    const session = advance(before, clock.monotonic());
    const due =
      session.state === 'finished' || elapsedSeconds(session) % CLOCK_STORED_EVERY_SEC === 0;
    if (due) void set(session);
    else state.setState(session, true);
  }

  async function writeSaved(id: string): Promise<void> {
    const session = state.getState();
    if (session?.id !== id) return;
    await sessions.writeNew(session);
    if (state.getState()?.id === id) void set(undefined);
  }

  function discard(): void {
    void set(undefined);
    // Takes the place of a Save that failed.
    void storage.queue.run('close', sessions.sweep);
  }

  async function writeWithout(unwanted: (session: OpenSession) => boolean): Promise<void> {
    await removeWaiting((waiting) => !!waiting && unwanted(waiting));
    const session = state.getState();
    if (session && unwanted(session)) discard();
    if (!state.getState()) await flush();
  }

  // A kill in the middle of Save leaves the session both saved and open.
  const restoredId = state.getState()?.id;
  if (restoredId) await sessions.load();
  if (sessions.state.getState().some(({ id }) => id === restoredId)) void set(undefined);

  state.subscribe((session, previous) => {
    const running = session?.state === 'running';
    const wasRunning = previous?.state === 'running';
    if (running) {
      nextTick ??= setTimeout(tick, Math.ceil(1000 - (session.elapsedMs % 1000)));
    } else {
      clearTimeout(nextTick);
      nextTick = undefined;
    }
    if (running !== wasRunning) keepAwake.set(running);
    if (!settings.state.getState().soundOn) return;
    if (running && !wasRunning) sound.prepare();
    if (wasRunning && session && ranOutOfTime(session)) sound.beep();
  });

  device.activity.onChange((inForeground) => {
    if (!inForeground) play(pause);
  });

  return {
    state,
    flush,
    discard,
    writeWithout,
    start(plan) {
      if (state.getState()) return;
      const started = { ...plan, id: newId(device), startedAt: clock.now().toISOString() };
      void set(start(started, clock.monotonic()));
    },
    tap: (point) => play((session) => recordTap(session, point), haptics.ball),
    press: (kind) => play((session) => pressKind(session, kind), haptics.ball),
    undo: () => play(undo, haptics.undo),
    pause: () => play(pause),
    resume: () => play(resume),
    end: () => play(end),
    reassign: (playerId) => play((session) => ({ ...session, playerId })),
    forgetOpponent: () => play((session) => ({ ...session, opponentLabel: undefined })),
    async save() {
      const session = state.getState();
      if (session?.state !== 'finished') return false;
      return storage.queue.run('close', () => writeSaved(session.id));
    },
  };
}
