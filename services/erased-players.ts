import { plainCodec } from './storage/codecs/codec';
import { openCollection, type Flushable } from './storage/collection';
import * as format from './storage/formats/format-2';
import { concernsPupils } from './storage/keys';
import type { Storage } from './storage/storage';

/** Those erased while a value could not be read. They are erased again if it comes back. */
export interface ErasedPlayers extends Flushable {
  ids(): string[];
  /** Does nothing when every value was read, so that no trace of them stays. */
  remember(ids: Iterable<string>): void;
  forgetIfAllRead(): void;
}

export function openErasedPlayers(storage: Storage): ErasedPlayers {
  const codec = plainCodec(format.erasedPlayer);
  const erased = openCollection(storage, { name: 'erased', codec });
  const isAllRead = (): boolean =>
    !storage.unreadValues().some(({ collection }) => concernsPupils(collection));

  return {
    ids: () => erased.state.getState().map(({ id }) => id),
    remember(ids) {
      if (!isAllRead()) void erased.put(Array.from(ids, (id) => ({ id })));
    },
    forgetIfAllRead: () => void erased.removeWhere(isAllRead),
    flush: erased.flush,
  };
}
