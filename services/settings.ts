import type { StoreApi } from 'zustand/vanilla';

import { languageFor, type Language } from '@/rules/language';
import type { Thresholds } from '@/rules/mastery';
import type { ScorerType } from '@/rules/scorers';
import type { QuarterTurns } from '@/rules/table';

import type { Device } from './ports';
import { settingsSchema } from './storage/schemas/records';
import type { Storage } from './storage/storage';
import { openStoredValue } from './storage/stored-value';

export interface Settings {
  language: Language;
  soundOn: boolean;
  tableTurns: QuarterTurns;
  thresholds: Partial<Record<ScorerType, Thresholds>>;
  /** The suggestion to set a PIN falls due with the first pasted class. */
  pinHint: 'notYet' | 'due' | 'dismissed';
}

export interface SettingsService {
  state: StoreApi<Settings>;
  change(changes: Partial<Settings>): void;
}

export async function openSettings(storage: Storage, device: Device): Promise<SettingsService> {
  const { state, set } = await openStoredValue<Settings>(storage, {
    collection: 'settings',
    schema: settingsSchema,
    initial: {
      language: languageFor(device.languageCode),
      soundOn: true,
      tableTurns: 0,
      thresholds: {},
      pinHint: 'notYet',
    },
    merge: (older, newer) => ({
      ...newer,
      thresholds: { ...older.thresholds, ...newer.thresholds },
    }),
  });

  return { state, change: (changes) => void set({ ...state.getState(), ...changes }) };
}
