import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ScorerType } from '@/rules/scorers';
import { defaultConfig, type ZoneConfig } from '@/rules/zones';

import { useServices } from './useServices';

export function useZoneConfig(scorer: ScorerType): ZoneConfig {
  const saved = useStore(useServices().zones.state, (all) =>
    all.find(({ scorerType }) => scorerType === scorer),
  );
  return useMemo(() => saved ?? defaultConfig(scorer), [saved, scorer]);
}
