import { classNames, recogniser } from '@/rules/players';
import type { OpenSession, Session, Sides } from '@/rules/session';

import type { LiveService } from './live';
import type { PlayerService } from './players';
import type { SessionService } from './sessions';
import type { SetupService } from './setups';
import type { Storage, Unreadable } from './storage/storage';

export type Erasure =
  { of: 'class'; className: string } | { of: 'player'; playerId: string } | { of: 'everything' };

/** The changes that reach across players, sessions and setups. */
export interface SchoolYearService {
  renameClass(from: string, to: string): void;
  /** What an erasure would remove. An open session counts among the sessions. */
  extentOf(erasure: Erasure): { players: number; sessions: number };
  erase(erasure: Erasure): Promise<boolean>;
}

interface Entities {
  players: PlayerService;
  sessions: SessionService;
  live: LiveService;
  setups: SetupService;
}

const concernsPupils = ({ holds }: Unreadable): boolean =>
  holds === 'players' || holds === 'sessions' || holds === 'open' || holds === 'setups';

export function createSchoolYear(
  storage: Storage,
  { players, sessions, live, setups }: Entities,
): SchoolYearService {
  function allSessions(): (Session | OpenSession)[] {
    const open = live.state.getState();
    return [...sessions.state.getState(), ...(open ? [open] : [])];
  }

  const sessionsOf = (ids: ReadonlySet<string>): (Session | OpenSession)[] =>
    allSessions().filter(({ playerId }) => ids.has(playerId));

  function playerIdsOf(erasure: Erasure): Set<string> {
    const all = players.state.getState();
    switch (erasure.of) {
      case 'player':
        return new Set([erasure.playerId]);
      case 'class':
        return new Set(
          all.filter(({ className }) => className === erasure.className).map(({ id }) => id),
        );
      case 'everything':
        // A session may outlive a list of players that cannot be read.
        return new Set([
          ...all.map(({ id }) => id),
          ...allSessions().map(({ playerId }) => playerId),
        ]);
    }
  }

  async function writeWithoutOpponents(ids: ReadonlySet<string>): Promise<void> {
    const all = players.state.getState();
    const isErased = recogniser(all.filter(({ id }) => ids.has(id)));
    const isKept = recogniser(all.filter(({ id }) => !ids.has(id)));
    const namesThem = ({ opponentLabel }: Sides): boolean =>
      !!opponentLabel && isErased(opponentLabel) && !isKept(opponentLabel);

    await sessions.writeChanged(namesThem, { opponentLabel: undefined });
    const open = live.state.getState();
    if (open && namesThem(open)) live.forgetOpponent();
  }

  // Players go after their sessions, so that an erasure cut short can be asked for again.
  async function writeWithout(ids: ReadonlySet<string>): Promise<void> {
    const isTheirs = ({ playerId }: Sides): boolean => ids.has(playerId);
    await sessions.writeWithout(isTheirs);
    await live.writeWithout(isTheirs);
    await writeWithoutOpponents(ids);

    players.forget(ids);
    await players.flush();

    const remaining = classNames(players.state.getState());
    setups.replaceClasses((className) => remaining.find((name) => name === className));
    await setups.flush();

    // After a failed write the stored session may still be theirs. It goes last, as it needs room.
    await live.flush();
  }

  async function removeUnreadable(): Promise<void> {
    const entries = storage.unreadable.getState();
    for (const { key } of entries.filter(concernsPupils)) await storage.write(key, undefined);
    const kept = entries.filter((entry) => !concernsPupils(entry));
    storage.unreadable.setState(kept, true);
  }

  return {
    renameClass(from, to) {
      players.renameClass(from, to);
      setups.replaceClasses((className) => (className === from ? to : className));
    },
    extentOf(erasure) {
      const ids = playerIdsOf(erasure);
      return {
        players: players.state.getState().filter(({ id }) => ids.has(id)).length,
        sessions: sessionsOf(ids).length,
      };
    },
    async erase(erasure) {
      await sessions.load();
      const ids = playerIdsOf(erasure);
      const confirmed = new Set(sessionsOf(ids).map(({ id }) => id));
      const erased = await storage.queue.run(`erase ${JSON.stringify(erasure)}`, async () => {
        // A retry can come much later. Whoever has played since is spared.
        for (const { id, playerId } of sessionsOf(ids))
          if (!confirmed.has(id)) ids.delete(playerId);
        // Unreadable data goes first: it may be what fills the store.
        if (erasure.of === 'everything') await removeUnreadable();
        await writeWithout(ids);
      });
      // There may now be room for what a full store refused.
      if (erased) await storage.queue.retry();
      return erased;
    },
  };
}
