import { classOf, NO_CLASS } from '@/rules/class-names';
import { mentionRemover } from '@/rules/erasure';
import type { Lineup } from '@/rules/lineup';

import type { ClassService } from './classes';
import type { ErasedPlayers } from './erased-players';
import type { LiveService } from './live';
import type { PlayerService } from './players';
import type { SessionService } from './sessions';
import type { SettingsService } from './settings';
import { concernsPupils } from './storage/keys';
import type { Storage } from './storage/storage';
import type { Writer } from './storage/write-queue';

export type Erasure =
  { of: 'class'; className: string } | { of: 'player'; playerId: string } | { of: 'everything' };

/** Removes pupils for good, with their sessions and every mention of them. */
export interface ErasureService {
  /** What an erasure would remove. An open session counts among the sessions. */
  extentOf(erasure: Erasure): { players: number; sessions: number };
  erase(erasure: Erasure): Promise<boolean>;
}

interface Entities {
  players: PlayerService;
  classes: ClassService;
  sessions: SessionService;
  live: LiveService;
  settings: SettingsService;
  erased: ErasedPlayers;
}

export async function openErasure(
  storage: Storage,
  { players, classes, sessions, live, settings, erased }: Entities,
): Promise<ErasureService> {
  const { queue, damage } = storage;

  const allPlayed = (): { id: string; playerId: string }[] => [
    ...sessions.state.getState(),
    ...(live.state.getState()?.sides ?? []).map((side) => ({ ...side, id: side.sessionId })),
  ];

  const playedBy = (ids: ReadonlySet<string>): { id: string; playerId: string }[] =>
    allPlayed().filter(({ playerId }) => ids.has(playerId));

  function playerIdsOf(erasure: Erasure): Set<string> {
    if (erasure.of === 'player') return new Set([erasure.playerId]);
    const members = players.state
      .getState()
      .filter((player) => erasure.of === 'everything' || classOf(player) === erasure.className);
    // A session may outlive a list of players that cannot be read.
    const owners = erasure.of === 'everything' ? allPlayed().map(({ playerId }) => playerId) : [];
    return new Set([...members.map(({ id }) => id), ...owners]);
  }

  async function removeDamaged(writer: Writer): Promise<void> {
    for (const { key, collection } of storage.unreadValues())
      if (concernsPupils(collection)) await writer.remove(key);
    await sessions.dropSetAside(writer);
    for (const service of [players, classes, live]) service.dropSetAside();
    damage.setState((all) => all.filter(({ collection }) => !concernsPupils(collection)), true);
  }

  function leaveClasses(writer: Writer, ids: ReadonlySet<string>): Promise<void> {
    const remaining = players.state.getState().filter(({ id }) => !ids.has(id));
    const inhabited = new Set(remaining.map(classOf));
    // A class that seems empty may have its pupils in a list that cannot be read today.
    const allPlayersRead = storage.unreadValues().every((value) => value.collection !== 'players');
    const isEmpty = (className: string): boolean => allPlayersRead && !inhabited.has(className);

    if (isEmpty(settings.state.getState().classInView)) settings.change({ classInView: NO_CLASS });
    void classes.update((one) => {
      if (isEmpty(one.id)) return undefined;
      const table = one.table.filter((id) => !ids.has(id));
      return table.length < one.table.length ? { ...one, table } : one;
    });
    return classes.flush(writer);
  }

  // Players go last, so that an erasure cut short can be asked for again.
  async function removePupils(writer: Writer, asked: Iterable<string> = []): Promise<void> {
    const ids = new Set([...erased.ids(), ...asked]);
    const withoutMentions = mentionRemover(ids, players.state.getState());
    const withoutThem = <L extends Lineup>(lineup: L): L | undefined =>
      ids.has(lineup.playerId) ? undefined : withoutMentions(lineup);
    await sessions.change(writer, withoutThem);
    await live.changeSides(writer, withoutThem);
    await leaveClasses(writer, ids);
    erased.remember(ids);
    void players.removeWhere(({ id }) => ids.has(id));
    await players.flush(writer);
    erased.forgetIfAllRead();
  }

  if (erased.ids().length > 0) await queue.run('erase', removePupils);

  return {
    extentOf(erasure) {
      const ids = playerIdsOf(erasure);
      return {
        players: players.state.getState().filter(({ id }) => ids.has(id)).length,
        sessions: playedBy(ids).length,
      };
    },
    async erase(erasure) {
      await sessions.load();
      const ids = playerIdsOf(erasure);
      const confirmed = new Set(playedBy(ids).map(({ id }) => id));
      const isDone = await queue.run(`erase ${JSON.stringify(erasure)}`, async (writer) => {
        // A retry can come much later. Whoever has gained a session since is spared.
        for (const { id, playerId } of playedBy(ids)) if (!confirmed.has(id)) ids.delete(playerId);
        // Damaged data goes first: it may be what fills the store.
        if (erasure.of === 'everything') await removeDamaged(writer);
        await removePupils(writer, ids);
      });
      // There may now be room for what a full store refused.
      if (isDone) await queue.retry();
      return isDone;
    },
  };
}
