import { useState } from 'react';
import { useStore } from 'zustand';

import type { ScorerType } from '@/rules/scorers';
import { sameSetup, type Setup } from '@/rules/setup';
import { setupFor } from '@/services/setups';

import { usePinIsSet } from './usePin';
import { useServices } from './useServices';

interface SetupDraft {
  setup: Setup;
  className?: string;
  /** The setup was changed without the PIN, and lasts for one session. */
  temporary: boolean;
  change(setup: Setup): void;
  changeClass(className: string | undefined): void;
  keep(): void;
}

export function useSetupDraft(scorer: ScorerType): SetupDraft {
  const { setups } = useServices();
  const remembered = setupFor(scorer, useStore(setups.state));
  const guarded = usePinIsSet();
  const [setup, setSetup] = useState(remembered.setup);

  return {
    setup,
    className: remembered.className,
    temporary: guarded && !sameSetup(setup, remembered.setup),
    change(changed) {
      setSetup(changed);
      if (!guarded) setups.remember(scorer, { setup: changed });
    },
    changeClass: (className) => setups.remember(scorer, { className }),
    keep: () => setups.remember(scorer, { setup }),
  };
}
