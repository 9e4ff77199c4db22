import { createStore, type StoreApi } from 'zustand/vanilla';

import { ballsOf, sessionsOf, type Bout } from '@/rules/bout';
import type { Impact } from '@/rules/impacts';
import { pupilOpponent, withPlayer } from '@/rules/lineup';
import type { Session } from '@/rules/session';

import type { PlayerService } from './players';
import { openSavedBalls } from './storage/saved-balls';
import { openSessionPages, type SessionChange, type SessionPages } from './storage/session-pages';
import type { Storage } from './storage/storage';
import type { Writer } from './storage/write-queue';

/** Saved sessions. Here memory changes after the write, so all that is listed is truly stored. */
export interface SessionService {
  /** In the order of play. Empty until loaded. */
  state: StoreApi<readonly Session[]>;
  loaded: StoreApi<boolean>;
  /** Reads the pages, once. Every write waits for it. */
  load(): Promise<unknown>;
  /** Nothing when the balls cannot be read. */
  loadImpacts(session: Session): Promise<Impact[] | undefined>;
  move(id: string, playerId: string): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  add(writer: Writer, finished: Bout): Promise<void>;
  change(writer: Writer, change: SessionChange): Promise<void>;
  dropSetAside(writer: Writer): Promise<void>;
  /** Removes what a failed write or a kill left behind. */
  sweep(writer: Writer): Promise<void>;
}

export function createSessions(storage: Storage, players: PlayerService): SessionService {
  const state = createStore<readonly Session[]>(() => []);
  const loaded = createStore<boolean>(() => false);
  const balls = openSavedBalls(storage);
  let loading: Promise<SessionPages> | undefined;

  async function readPages(): Promise<SessionPages> {
    const pages = await openSessionPages(storage);
    state.setState(pages.all(), true);
    loaded.setState(true);
    void storage.queue.run('sweep', sweep);
    return pages;
  }

  const load = (): Promise<SessionPages> => (loading ??= readPages());

  async function sweep(writer: Writer): Promise<void> {
    await (await load()).restore(writer);
    await balls.keepOnly(writer, state.getState());
  }

  async function add(writer: Writer, finished: Bout): Promise<void> {
    const pages = await load();
    const sessions = sessionsOf(finished);
    await players.flush(writer);
    await pages.restore(writer);
    try {
      for (const [side, { id }] of sessions.entries())
        await balls.write(writer, id, ballsOf(finished, side));
      await pages.append(writer, sessions);
    } catch (error) {
      await sweep(writer);
      throw error;
    }
    state.setState((earlier) => [...earlier, ...sessions], true);
  }

  async function change(writer: Writer, changeOne: SessionChange): Promise<void> {
    const pages = await load();
    await pages.change(writer, changeOne).finally(() => state.setState(pages.all(), true));
    await sweep(writer);
  }

  async function move(writer: Writer, id: string, playerId: string): Promise<void> {
    const paired = state.getState().find(({ pairedId }) => pairedId === id);
    // A move that failed may be retried after its player was erased.
    if (!players.find(playerId) || paired?.playerId === playerId) return;
    await players.flush(writer);
    await change(writer, (session) => {
      if (session === paired) return { ...session, opponent: pupilOpponent(playerId) };
      return session.id === id ? withPlayer(session, playerId) : session;
    });
  }

  const remove = (writer: Writer, id: string): Promise<void> =>
    change(writer, (session) => (session.id === id ? undefined : session));

  return {
    state,
    loaded,
    load,
    loadImpacts: balls.read,
    move: (id, playerId) =>
      storage.queue.run(`correct ${id}`, (writer) => move(writer, id, playerId)),
    remove: (id) => storage.queue.run(`correct ${id}`, (writer) => remove(writer, id)),
    add,
    change,
    dropSetAside: async (writer) => (await load()).dropSetAside(writer),
    sweep,
  };
}
