import { useStore } from 'zustand';

import type { Bout } from '@/rules/bout';

import { useServices } from './useServices';

/** One part of the open bout. The caller draws again only when that part changes. */
export function useBout<T>(select: (bout: Bout) => T): T | undefined {
  return useStore(useServices().live.state, (bout) => bout && select(bout));
}
