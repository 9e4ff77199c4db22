import { createStore, type StoreApi } from 'zustand/vanilla';

import { NO_CLASS } from '@/rules/class-names';
import { languageFor, type Language } from '@/rules/language';
import type { Thresholds } from '@/rules/levels';
import type { ScorerType } from '@/rules/scorers';
import type { QuarterTurns } from '@/rules/table';

import type { Device } from './ports';
import { plainCodec } from './storage/codecs/codec';
import { openCollection, type Flushable } from './storage/collection';
import * as format from './storage/formats/format-2';
import type { Storage } from './storage/storage';

type DefaultThresholds = { [Scorer in ScorerType as `thresholds.${Scorer}`]?: Thresholds | null };

export interface Settings extends DefaultThresholds {
  language: Language;
  soundOn: boolean;
  tableTurns: QuarterTurns;
  classInView: string;
  bothPlayers: boolean;
  checklistHidden: boolean;
  /** The keys of the damaged values whose alert has been dismissed. */
  damageSeen: readonly string[];
}

export interface SettingsService extends Flushable {
  state: StoreApi<Settings>;
  change(changes: Partial<Settings>): void;
}

/** A record for each setting that was ever changed, so that a default never replaces a choice. */
export function openSettings(storage: Storage, device: Device): SettingsService {
  const codec = plainCodec<{ id: string; value: unknown }>(format.setting);
  const chosen = openCollection(storage, { name: 'settings', codec });

  const read = (): Settings => ({
    language: languageFor(device.languageCode),
    soundOn: true,
    tableTurns: 0,
    classInView: NO_CLASS,
    bothPlayers: false,
    checklistHidden: false,
    damageSeen: [],
    ...Object.fromEntries(chosen.state.getState().map(({ id, value }) => [id, value])),
  });
  const state = createStore(read);
  chosen.state.subscribe(() => state.setState(read()));

  return {
    state,
    change(changes) {
      void chosen.put(Object.entries(changes).map(([id, value]) => ({ id, value })));
    },
    flush: chosen.flush,
  };
}
