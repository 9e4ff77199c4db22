import { classNames, classOf, matchClass } from '@/rules/class-names';
import type { Player, PlayerDraft } from '@/rules/players';
import { tidy } from '@/rules/text';

import { newId } from './ids';
import type { Device } from './ports';
import type { SettingsService } from './settings';
import { plainCodec } from './storage/codecs/codec';
import { openCollection, type Collection, type Flushable } from './storage/collection';
import * as format from './storage/formats/format-2';
import type { Storage } from './storage/storage';

/** A new player, or a known one to restore or put in a class. */
type Enrolment = PlayerDraft & { known?: Player };

/** Its state holds the deleted players too. */
export interface PlayerService extends Collection<Player> {
  find(id: string): Player | undefined;
  /** Brings the first one's class into view. */
  add(enrolments: readonly Enrolment[]): Player[];
  edit(id: string, draft: PlayerDraft): void;
  /** The record stays, so that past sessions keep their name. */
  markDeleted(id: string): void;
  restore(id: string): void;
}

function tidyDraft(draft: PlayerDraft, classes: readonly string[]): PlayerDraft {
  return { name: tidy(draft.name), className: matchClass(classOf(draft), classes) };
}

interface Entities {
  settings: SettingsService;
  classes: Flushable;
  erased: Flushable;
}

export function openPlayers(
  storage: Storage,
  device: Device,
  { settings, classes, erased }: Entities,
): PlayerService {
  const codec = plainCodec<Player>(format.player);
  // Storing the players completes an upgrade, a renaming or an erasure, so the rest comes first.
  const storedAfter = [settings, classes, erased];
  const players = openCollection(storage, { name: 'players', codec, storedAfter });
  const all = players.state.getState;
  const find = (id: string): Player | undefined => all().find((player) => player.id === id);

  function change(id: string, changes: Partial<Player>): void {
    const player = find(id);
    if (player) void players.put([{ ...player, ...changes }]);
  }

  return {
    ...players,
    find,
    add(enrolments) {
      const classes = classNames(all());
      const createdAt = device.clock.now().toISOString();
      const added = enrolments.map(({ known, ...draft }) => {
        const { name, className } = tidyDraft(draft, classes);
        return { ...(known ?? { id: newId(device), name, createdAt }), className, deleted: false };
      });
      void players.put(added);
      if (added[0]) settings.change({ classInView: classOf(added[0]) });
      return added;
    },
    edit(id, draft) {
      const others = all().filter((player) => player.id !== id);
      change(id, tidyDraft(draft, classNames(others)));
    },
    markDeleted: (id) => change(id, { deleted: true }),
    restore: (id) => change(id, { deleted: false }),
  };
}
