import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';

import { Loading } from './Loading';

/** Home does not wait for years of saved sessions to be read. All that needs them waits here. */
export function WithSessions({ children }: { children: ReactNode }): ReactNode {
  const { sessions } = useServices();
  useEffect(() => void sessions.load(), [sessions]);
  return useStore(sessions.loaded) ? children : <Loading />;
}
