import type { Codec } from '@/services/storage/codecs/codec';

/** The records as a later launch would find them, with `undefined` for any that it cannot read. */
export function readBack<T>(codec: Codec<T>, records: readonly T[]): (T | undefined)[] {
  const stored = JSON.parse(JSON.stringify(codec.encode(records)));
  return stored.records.map(codec.decoder(stored.shared ?? []));
}
