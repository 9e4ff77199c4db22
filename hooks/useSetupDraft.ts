import { useEffect, useState } from 'react';

import type { Drill } from '@/rules/classes';
import type { ScorerType } from '@/rules/scorers';
import { sameSetup, type Setup } from '@/rules/setup';

import { useDrillsOf } from './useClasses';
import { useLocked } from './usePin';
import { useServices } from './useServices';

interface SetupDraft {
  /** What the next session will be played with. */
  drill: Drill;
  /** It was changed without the PIN, and lasts for one session. */
  temporary: boolean;
  change(setup: Setup): void;
}

/** A change becomes the class's as soon as no PIN stands in the way. */
export function useSetupDraft(
  className: string,
  scorer: ScorerType,
  playerCount: number,
): SetupDraft {
  const { classes } = useServices();
  const locked = useLocked();
  const drill = useDrillsOf(className)(scorer);
  const [changed, setChanged] = useState<{ className: string; setup: Setup }>();
  const draft = changed?.className === className ? changed.setup : undefined;

  useEffect(() => {
    if (draft && !locked) classes.saveSetup(className, scorer, draft);
  }, [classes, className, scorer, draft, locked]);

  return {
    drill: { ...drill, setup: draft ?? drill.setup },
    temporary: locked && !!draft && !sameSetup(draft, drill.setup, playerCount),
    change: (setup) => setChanged({ className, setup }),
  };
}
