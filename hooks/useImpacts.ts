import { useEffect, useState } from 'react';

import type { Impact } from '@/rules/impacts';
import type { Session } from '@/rules/session';

import { useServices } from './useServices';

export type LoadedImpacts = readonly Impact[] | 'unreadable';

/** A saved session's balls, held only while they are shown. Nothing until they are read. */
export function useImpacts(session: Session): LoadedImpacts | undefined {
  const { sessions } = useServices();
  const [loaded, setLoaded] = useState<{ id: string; impacts: LoadedImpacts }>();

  useEffect(() => {
    let shown = true;
    void sessions
      .loadImpacts(session)
      .catch(() => 'unreadable' as const)
      .then((impacts) => shown && setLoaded({ id: session.id, impacts }));
    return () => {
      shown = false;
    };
  }, [sessions, session]);

  return loaded?.id === session.id ? loaded.impacts : undefined;
}
