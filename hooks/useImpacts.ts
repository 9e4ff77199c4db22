import { useEffect, useState } from 'react';

import type { Impact } from '@/rules/impacts';
import type { Session } from '@/rules/session';

import { useServices } from './useServices';

interface LoadedImpacts {
  /** None until they are read. */
  impacts?: readonly Impact[];
  unreadable: boolean;
}

/** A saved session's balls, held only while they are shown. */
export function useImpacts(session: Session): LoadedImpacts {
  const { sessions } = useServices();
  const [loaded, setLoaded] = useState<{ id: string; impacts?: readonly Impact[] }>();

  useEffect(() => {
    let shown = true;
    void sessions
      .loadImpacts(session)
      .then((impacts) => shown && setLoaded({ id: session.id, impacts }));
    return () => {
      shown = false;
    };
  }, [sessions, session]);

  if (loaded?.id !== session.id) return { unreadable: false };
  return { impacts: loaded.impacts, unreadable: !loaded.impacts };
}
