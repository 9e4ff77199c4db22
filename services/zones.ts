import type { StoreApi } from 'zustand/vanilla';

import type { ZoneConfig } from '@/rules/zones';

import { mergeById } from './ids';
import type { Clock } from './ports';
import { zonesSchema } from './storage/schemas/records';
import type { Storage } from './storage/storage';
import { openStoredValue } from './storage/stored-value';

export interface ZoneService {
  /** Only the scorers whose zones a teacher has saved. */
  state: StoreApi<readonly ZoneConfig[]>;
  save(config: ZoneConfig): void;
}

export async function openZones(storage: Storage, clock: Clock): Promise<ZoneService> {
  const { state, set } = await openStoredValue<readonly ZoneConfig[]>(storage, {
    collection: 'zones',
    schema: zonesSchema,
    initial: [],
    merge: mergeById,
  });

  return {
    state,
    save(config) {
      void set(mergeById(state.getState(), [{ ...config, updatedAt: clock.now().toISOString() }]));
    },
  };
}
