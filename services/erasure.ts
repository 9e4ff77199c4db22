import { classOf, NO_CLASS } from '@/rules/class-names';
import { mentionRemover } from '@/rules/erasure';
import type { Lineup } from '@/rules/lineup';

import type { ClassService } from './classes';
import type { LiveService } from './live';
import type { PlayerService } from './players';
import type { SessionService } from './sessions';
import type { SettingsService } from './settings';
import { plainCodec } from './storage/codecs/codec';
import { openCollection } from './storage/collection';
import * as format from './storage/formats/format-2';
import { isIrreplaceable } from './storage/keys';
import type { Damage, Storage } from './storage/storage';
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
}

const mayHoldNames = ({ collection }: Damage): boolean =>
  isIrreplaceable(collection) || collection === 'classes' || collection === 'setups';

export async function openErasure(
  storage: Storage,
  { players, classes, sessions, live, settings }: Entities,
): Promise<ErasureService> {
  const { queue, damage } = storage;
  /** Those erased while some data could not be read. They are erased again if it comes back. */
  const pending = openCollection(storage, {
    name: 'erased',
    codec: plainCodec(format.erasedPlayer),
  });

  const allPlayed = (): { id: string; playerId: string }[] => [
    ...sessions.state.getState(),
    ...(live.state.getState()?.sides ?? []).map((side) => ({ ...side, id: side.sessionId })),
  ];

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
    for (const { key, extent } of damage.getState().filter(mayHoldNames))
      if (extent === 'value') await writer.remove(key);
    await sessions.dropSetAside(writer);
    players.dropSetAside();
    live.dropSetAside();
    damage.setState((all) => all.filter((found) => !mayHoldNames(found)), true);
  }

  async function rememberIfNeeded(writer: Writer, ids: ReadonlySet<string>): Promise<void> {
    const mayComeBack = damage
      .getState()
      .some(({ collection, extent }) => extent === 'value' && isIrreplaceable(collection));
    if (mayComeBack) void pending.put([...ids].map((id) => ({ id })));
    else if (pending.state.getState().length > 0) void pending.removeWhere(({ id }) => ids.has(id));
    await pending.flush(writer);
  }

  // Players go after their sessions, so that an erasure cut short can be asked for again.
  async function removePupils(writer: Writer, ids: ReadonlySet<string>): Promise<void> {
    const withoutMentions = mentionRemover(ids, players.state.getState());
    const withoutThem = <L extends Lineup>(lineup: L): L | undefined =>
      ids.has(lineup.playerId) ? undefined : withoutMentions(lineup);
    await sessions.change(writer, withoutThem);
    await live.changeSides(writer, withoutThem);
    await rememberIfNeeded(writer, ids);
    void players.removeWhere(({ id }) => ids.has(id));
    await players.flush(writer);

    const remaining = new Set(players.state.getState().map(classOf));
    const kept = classes.state.getState().filter(({ id }) => remaining.has(id));
    void classes.set(
      kept.map((one) => ({ ...one, table: one.table.filter((id) => !ids.has(id)) })),
    );
    await classes.flush(writer);
    if (!remaining.has(settings.state.getState().classInView))
      settings.change({ classInView: NO_CLASS });
  }

  const unfinished = new Set(pending.state.getState().map(({ id }) => id));
  if (unfinished.size > 0) await queue.run('erase', (writer) => removePupils(writer, unfinished));

  return {
    extentOf(erasure) {
      const ids = playerIdsOf(erasure);
      return {
        players: players.state.getState().filter(({ id }) => ids.has(id)).length,
        sessions: allPlayed().filter(({ playerId }) => ids.has(playerId)).length,
      };
    },
    async erase(erasure) {
      await sessions.load();
      const ids = playerIdsOf(erasure);
      const confirmed = new Set(allPlayed().map(({ id }) => id));
      const erased = await queue.run(`erase ${JSON.stringify(erasure)}`, async (writer) => {
        // A retry can come much later. Whoever has played since is spared.
        for (const { id, playerId } of allPlayed()) if (!confirmed.has(id)) ids.delete(playerId);
        // Damaged data goes first: it may be what fills the store.
        if (erasure.of === 'everything') await removeDamaged(writer);
        await removePupils(writer, ids);
      });
      // There may now be room for what a full store refused.
      if (erased) await queue.retry();
      return erased;
    },
  };
}
