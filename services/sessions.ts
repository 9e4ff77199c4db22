import { createStore, type StoreApi } from 'zustand/vanilla';

import { ballsOf, sessionsOf, type Bout } from '@/rules/bout';
import type { Impact } from '@/rules/impacts';
import { reversed, withPlayer } from '@/rules/lineup';
import type { Session } from '@/rules/session';

import type { PlayerService } from './players';
import type { Change } from './storage/change';
import { openSavedBalls, type SavedBalls } from './storage/saved-balls';
import { openSessionPages, type SessionPages } from './storage/session-pages';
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
  /** Giving one of a pair to the other's player exchanges the two. */
  move(id: string, playerId: string): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  add(writer: Writer, finished: Bout): Promise<void>;
  change(writer: Writer, change: Change<Session>): Promise<void>;
  dropSetAside(writer: Writer): Promise<void>;
  /** Removes what a failed write or a kill left behind. */
  sweep(writer: Writer): Promise<void>;
}

interface Archive {
  pages: SessionPages;
  balls: SavedBalls;
}

export function createSessions(storage: Storage, players: PlayerService): SessionService {
  const state = createStore<readonly Session[]>(() => []);
  const loaded = createStore<boolean>(() => false);
  let loading: Promise<Archive> | undefined;

  async function readPages(): Promise<Archive> {
    const pages = await openSessionPages(storage);
    state.setState(pages.all(), true);
    loaded.setState(true);
    void storage.queue.run('sweep', sweep);
    return { pages, balls: openSavedBalls(storage, state.getState()) };
  }

  const load = (): Promise<Archive> => (loading ??= readPages());

  async function sweep(writer: Writer): Promise<void> {
    const { pages, balls } = await load();
    await pages.restore(writer);
    await balls.keepOnly(writer, state.getState());
  }

  async function add(writer: Writer, finished: Bout): Promise<void> {
    const { pages, balls } = await load();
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

  async function change(writer: Writer, changeOne: Change<Session>): Promise<void> {
    const { pages } = await load();
    await pages.change(writer, changeOne).finally(() => state.setState(pages.all(), true));
    await sweep(writer);
  }

  async function move(writer: Writer, id: string, playerId: string): Promise<void> {
    await load();
    const session = state.getState().find((saved) => saved.id === id);
    // A move that failed may be retried after its player was erased.
    if (!session || !players.find(playerId)) return;
    const moved = withPlayer(session, playerId);
    await players.flush(writer);
    await change(writer, (saved) => {
      if (saved.id === id) return moved;
      return saved.pairedId === id ? { ...saved, ...reversed(moved) } : saved;
    });
  }

  const remove = (writer: Writer, id: string): Promise<void> =>
    change(writer, (session) => (session.id === id ? undefined : session));

  return {
    state,
    loaded,
    load,
    loadImpacts: async (session) => (await load()).balls.read(session),
    move: (id, playerId) =>
      storage.queue.run(`correct ${id}`, (writer) => move(writer, id, playerId)),
    remove: (id) => storage.queue.run(`correct ${id}`, (writer) => remove(writer, id)),
    add,
    change,
    dropSetAside: async (writer) => (await load()).pages.dropSetAside(writer),
    sweep,
  };
}
