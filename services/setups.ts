import type { StoreApi } from 'zustand/vanilla';

import type { ScorerType } from '@/rules/scorers';
import { defaultSetup, type Setup } from '@/rules/setup';

import { mergeById } from './ids';
import { setupsSchema } from './storage/schemas/records';
import type { Storage } from './storage/storage';
import { openStoredValue } from './storage/stored-value';

/** What Setup offers next time for one scorer. */
export interface RememberedSetup {
  id: ScorerType;
  setup: Setup;
  className?: string;
}

export interface SetupService {
  state: StoreApi<readonly RememberedSetup[]>;
  remember(scorer: ScorerType, changes: Partial<Omit<RememberedSetup, 'id'>>): void;
  replaceClasses(replace: (className: string) => string | undefined): void;
  flush(): Promise<void>;
}

export function setupFor(scorer: ScorerType, all: readonly RememberedSetup[]): RememberedSetup {
  return all.find(({ id }) => id === scorer) ?? { id: scorer, setup: defaultSetup(scorer) };
}

export async function openSetups(storage: Storage): Promise<SetupService> {
  const { state, set, flush } = await openStoredValue<readonly RememberedSetup[]>(storage, {
    collection: 'setups',
    schema: setupsSchema,
    initial: [],
    merge: mergeById,
  });

  return {
    state,
    flush,
    remember(scorer, changes) {
      const all = state.getState();
      void set(mergeById(all, [{ ...setupFor(scorer, all), ...changes }]));
    },
    replaceClasses(replace) {
      const all = state.getState();
      void set(all.map((one) => ({ ...one, className: one.className && replace(one.className) })));
    },
  };
}
