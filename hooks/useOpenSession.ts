import { useStore } from 'zustand';

import type { OpenSession } from '@/rules/session';

import { useServices } from './useServices';

/** One part of the open session. The caller draws again only when that part changes. */
export function useOpenSession<T>(select: (session: OpenSession) => T): T | undefined {
  return useStore(useServices().live.state, (session) => session && select(session));
}
