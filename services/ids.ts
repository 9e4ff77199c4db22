import { bytesToHex } from '@noble/hashes/utils.js';

import type { Device } from './ports';

export const newId = (device: Device): string => bytesToHex(device.randomBytes(8));

/** One record for each id; the later one wins. */
export function uniqueById<T extends { id: string }>(records: readonly T[]): T[] {
  const byId = new Map<string, T>();
  for (const record of records) byId.set(record.id, record);
  return [...byId.values()];
}

export function mergeById<T extends { id: string }>(older: readonly T[], newer: readonly T[]): T[] {
  return uniqueById([...older, ...newer]);
}
