import { classOf } from '@/rules/class-names';
import { classNamed } from '@/rules/classes';
import type { Player } from '@/rules/players';

import type { ClassService } from './classes';
import type { PlayerService } from './players';
import type { SettingsService } from './settings';
import type { WriteQueue } from './storage/write-queue';

interface Entities {
  players: PlayerService;
  classes: ClassService;
  settings: SettingsService;
}

/**
 * Gives a class, or the players with none, another name. If that class exists, the two merge and
 * it keeps its settings. Both names have settings until the players are stored, so a kill loses none.
 */
export async function renameClass(
  queue: WriteQueue,
  { players, classes, settings }: Entities,
  from: string,
  to: string,
): Promise<void> {
  const membersOf = (name: string): Player[] =>
    players.state.getState().filter((player) => classOf(player) === name);
  const leaving = classNamed(classes.state.getState(), from);
  const receiving = membersOf(to).length > 0 ? classNamed(classes.state.getState(), to) : leaving;
  const table = receiving.table.length > 0 ? receiving.table : leaving.table;

  void classes.put([{ ...receiving, id: to, table }]);
  void players.put(membersOf(from).map((player) => ({ ...player, className: to })));
  if (settings.state.getState().classInView === from) settings.change({ classInView: to });
  await queue.run(`rename ${from}`, async (writer) => {
    await players.flush(writer);
    if (membersOf(from).length === 0) void classes.removeWhere(({ id }) => id === from);
    await classes.flush(writer);
  });
}
