import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DrillChoices, SchoolClass } from '@/rules/classes';
import { SCORER_TYPES, type ScorerType } from '@/rules/scorers';
import type { Setup } from '@/rules/setup';
import type { ZoneConfig } from '@/rules/zones';

import type { SettingsService } from './settings';
import { plainCodec } from './storage/codecs/codec';
import { openCollection, type Flushable } from './storage/collection';
import * as format from './storage/formats/format-2';
import type { Storage } from './storage/storage';

/** What players with no class follow, and each class until it has its own. */
export interface ScorerDefaults {
  state: StoreApi<SchoolClass['drills']>;
  choose(scorer: ScorerType, choices: DrillChoices): void;
}

export function openScorerDefaults(
  storage: Storage,
  settings: SettingsService,
  classes: Flushable,
): ScorerDefaults {
  // An upgrade fills these two from the old zones and setups, which must last until then.
  const storedAfter = [settings, classes];
  const allZones = openCollection(storage, {
    name: 'zones',
    codec: plainCodec<ZoneConfig>(format.zones),
    storedAfter,
  });
  const allSetups = openCollection(storage, {
    name: 'setups',
    codec: plainCodec<{ id: ScorerType; setup: Setup }>(format.defaultSetup),
    storedAfter,
  });

  const defaultsOf = (scorer: ScorerType): DrillChoices => ({
    zones: allZones.state.getState().findLast(({ scorerType }) => scorerType === scorer),
    setup: allSetups.state.getState().find(({ id }) => id === scorer)?.setup,
    thresholds: settings.state.getState()[`thresholds.${scorer}`],
  });
  const read = (): SchoolClass['drills'] =>
    Object.fromEntries(SCORER_TYPES.map((scorer) => [scorer, defaultsOf(scorer)]));
  const state = createStore(read);
  for (const source of [allZones, allSetups, settings])
    source.state.subscribe(() => state.setState(read()));

  return {
    state,
    choose(scorer, { zones, setup, thresholds }) {
      // Written even with nothing new, which marks a damaged value as set anew.
      void allZones.put(zones ? [zones] : []);
      void allSetups.put(setup ? [{ id: scorer, setup }] : []);
      if (thresholds !== undefined) settings.change({ [`thresholds.${scorer}`]: thresholds });
    },
  };
}
