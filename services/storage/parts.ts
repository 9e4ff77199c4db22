import { validated, type Codec } from './codecs/codec';
import { envelope } from './formats/format-2';
import { FORMAT_VERSION } from './formats/upgrades';
import { isIrreplaceable, partKey, type CollectionName } from './keys';
import type { FetchedPart, Storage } from './storage';
import type { Writer } from './write-queue';

// What cannot be read is left alone: a value stays under its key, and a record in its value.

export interface Definition<T> {
  name: CollectionName;
  codec: Codec<T>;
}

export interface DecodedPart<T> {
  number: number;
  records: readonly T[];
  setAside: readonly unknown[];
}

interface DecodedParts<T> {
  /** Oldest first. */
  readable: DecodedPart<T>[];
  /** The numbers of those that the store holds in an older format. */
  upgraded: number[];
  /** The part to write to: the last one, or the next if the last cannot be read. */
  newest: number;
}

function decodePart<T>(
  { number, content }: FetchedPart,
  codec: Codec<T>,
): DecodedPart<T> | undefined {
  const stored = validated(envelope, content);
  if (!stored) return undefined;
  const { shared, setAside } = stored;
  const decoded = stored.records.map(codec.decoder(shared));
  const records = decoded.filter((record) => record !== undefined);
  const damaged = stored.records.filter((_, index) => decoded[index] === undefined);
  if (damaged.length === 0) return { number, records, setAside };
  if (records.length === 0) return undefined;
  return { number, records, setAside: [...setAside, { shared, records: damaged }] };
}

export function decodeParts<T>(
  storage: Storage,
  { name, codec }: Definition<T>,
  fetched: readonly FetchedPart[],
): DecodedParts<T> {
  const own = fetched.filter(({ collection }) => collection === name);
  const parts: DecodedParts<T> = { readable: [], upgraded: [], newest: 0 };
  for (const found of own) {
    const part = decodePart(found, codec);
    if (part) parts.readable.push(part);
    if (part && found.upgraded) parts.upgraded.push(part.number);
    parts.newest = Math.max(parts.newest, part ? found.number : found.number + 1);
    if (part?.setAside.length === 0) continue;
    storage.reportDamage({
      key: partKey(name, found.number),
      collection: name,
      extent: part ? 'records' : 'value',
      replaced: !isIrreplaceable(name) && found !== own.at(-1),
    });
  }
  return parts;
}

export function writePart<T>(
  writer: Writer,
  { name, codec }: Definition<T>,
  { number, records, setAside }: DecodedPart<T>,
): Promise<void> {
  const key = partKey(name, number);
  const content = { version: FORMAT_VERSION, ...codec.encode(records) };
  // What can be set anew drops its damaged records. Even empty, it outranks a damaged part.
  if (!isIrreplaceable(name)) return writer.set(key, content);
  if (setAside.length > 0) return writer.set(key, { ...content, setAside });
  return records.length > 0 ? writer.set(key, content) : writer.remove(key);
}
