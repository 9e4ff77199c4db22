import { createStore, type StoreApi } from 'zustand/vanilla';

import { scoreBall, type Impact } from '@/rules/impacts';
import {
  inDateOrder,
  summarise,
  type OpenSession,
  type Session,
  type Sides,
} from '@/rules/session';
import { ballCount } from '@/rules/tally';

import { uniqueById } from './ids';
import type { PlayerService } from './players';
import { impactOwnersAmong, impactsKey, partKey } from './storage/keys';
import { ballsSchema, encodeBalls } from './storage/schemas/balls';
import { encodeSessionPage, sessionPageSchema } from './storage/schemas/session-page';
import type { Storage } from './storage/storage';

const SESSIONS_PER_PAGE = 200;

/** Saved sessions. Here memory changes after the write, so all that is listed is truly stored. */
export interface SessionService {
  /** Newest first. Empty until loaded. */
  state: StoreApi<readonly Session[]>;
  loaded: StoreApi<boolean>;
  /** Reads the pages, once. Every write waits for it. */
  load(): Promise<void>;
  /** Rejects when the balls cannot be read. */
  loadImpacts(session: Session): Promise<Impact[]>;
  move(id: string, playerId: string): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** For a task of the write queue. */
  writeNew(finished: OpenSession): Promise<void>;
  /** For a task of the write queue. */
  writeWithout(unwanted: (session: Session) => boolean): Promise<void>;
  /** For a task of the write queue. */
  writeChanged(applies: (session: Session) => boolean, changes: Partial<Sides>): Promise<void>;
  /** For a task of the write queue: removes what a failed write or a kill left behind. */
  sweep(): Promise<void>;
}

export function createSavedSessions(storage: Storage, players: PlayerService): SessionService {
  const state = createStore<readonly Session[]>(() => []);
  const loaded = createStore<boolean>(() => false);
  const pages = new Map<number, readonly Session[]>();
  let nextPart = 0;
  let loading: Promise<void> | undefined;
  /** Sessions that no page lists, but whose impacts may still be stored. */
  const strays = new Set<string>();
  /** Impacts found at launch without a session: left by a kill, or those of an unreadable page. */
  const unclaimed = new Set<string>();
  /** Pages whose last write failed. On iOS it may have landed all the same. */
  const doubtful = new Set<number>();

  async function readPages(): Promise<void> {
    const found = await storage.readParts('sessions', sessionPageSchema);
    for (const { part, value } of found.readable) pages.set(part, value);
    nextPart = found.nextPart;
    const all = inDateOrder(uniqueById([...pages.values()].flat())).reverse();
    for (const id of impactOwnersAmong(storage.keysAtLaunch)) unclaimed.add(id);
    for (const { id } of all) unclaimed.delete(id);
    state.setState(all, true);
    loaded.setState(true);
    void storage.queue.run('sweep', sweep);
  }

  const load = (): Promise<void> => (loading ??= readPages());

  async function writePage(part: number, sessions: readonly Session[]): Promise<void> {
    const page = sessions.length > 0 ? encodeSessionPage(sessions) : undefined;
    doubtful.add(part);
    await storage.write(partKey('sessions', part), page);
    doubtful.delete(part);
    pages.set(part, sessions);
  }

  async function restorePages(): Promise<void> {
    for (const part of doubtful) await writePage(part, pages.get(part) ?? []);
  }

  async function removeImpacts(ids: Set<string>): Promise<void> {
    for (const id of ids) {
      await storage.write(impactsKey(id), undefined);
      ids.delete(id);
    }
  }

  async function sweep(): Promise<void> {
    await restorePages();
    await removeImpacts(strays);
    const allPagesRead = storage.unreadable.getState().every(({ holds }) => holds !== 'sessions');
    if (allPagesRead) await removeImpacts(unclaimed);
  }

  function pageWithRoom(): [number, readonly Session[]] {
    const [part, sessions] = [...pages].at(-1) ?? [nextPart, []];
    return sessions.length < SESSIONS_PER_PAGE
      ? [part, sessions]
      : [Math.max(part + 1, nextPart), []];
  }

  async function writeNew(finished: OpenSession): Promise<void> {
    const saved: Session = { ...summarise(finished), state: 'saved' };
    await load();
    await players.flush();
    await restorePages();
    try {
      await storage.write(impactsKey(saved.id), encodeBalls(finished.impacts));
      const [part, sessions] = pageWithRoom();
      await writePage(part, [...sessions, saved]);
    } catch (error) {
      if (!unclaimed.has(saved.id)) strays.add(saved.id);
      await sweep();
      throw error;
    }
    strays.delete(saved.id);
    unclaimed.delete(saved.id);

    const later = state.getState().filter(({ startedAt }) => startedAt > saved.startedAt);
    state.setState(later.concat(saved, state.getState().slice(later.length)), true);
  }

  async function writeWithout(unwanted: (session: Session) => boolean): Promise<void> {
    await load();
    try {
      for (const [part, sessions] of pages) {
        if (!sessions.some(unwanted)) continue;
        await writePage(
          part,
          sessions.filter((session) => !unwanted(session)),
        );
        for (const { id } of sessions.filter(unwanted)) strays.add(id);
      }
    } finally {
      state.setState((all) => all.filter(({ id }) => !strays.has(id)), true);
    }
    await sweep();
  }

  async function writeChanged(
    applies: (session: Session) => boolean,
    changes: Partial<Sides>,
  ): Promise<void> {
    const changed = (sessions: readonly Session[]): Session[] =>
      sessions.map((session) => (applies(session) ? { ...session, ...changes } : session));
    await load();
    for (const [part, sessions] of pages) {
      if (sessions.some(applies)) await writePage(part, changed(sessions));
    }
    state.setState(changed, true);
  }

  async function writeMoved(id: string, playerId: string): Promise<void> {
    // A move that failed may be retried after its player was erased.
    if (!players.state.getState().some((player) => player.id === playerId)) return;
    await players.flush();
    await writeChanged((session) => session.id === id, { playerId });
  }

  async function loadImpacts(session: Session): Promise<Impact[]> {
    const balls = await storage.read(impactsKey(session.id), ballsSchema);
    if (balls.length !== ballCount(session))
      throw new Error(`Session ${session.id} has lost balls`);
    return balls.map((ball, index) => scoreBall(session, ball, index));
  }

  return {
    state,
    loaded,
    load,
    loadImpacts,
    writeNew,
    writeWithout,
    writeChanged,
    sweep,
    move: (id, playerId) => storage.queue.run(`correct ${id}`, () => writeMoved(id, playerId)),
    remove: (id) =>
      storage.queue.run(`correct ${id}`, () => writeWithout((session) => session.id === id)),
  };
}
