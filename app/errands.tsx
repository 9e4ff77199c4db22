import type { NavigationState } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useTouchPauseOnExit } from '@/components/touch/useTouchPause';
import { Errand } from '@/hooks/usePin';
import { useServices } from '@/hooks/useServices';

import type { TabRoutes } from './routes';

/** Each of these makes one errand with every screen opened from it. */
const ERRAND_ROOTS = ['Setup', 'MarkSheet', 'MarkColumn', 'Mark'];

interface Place {
  name: string;
  key: string;
}

/** The screens that are open, from the tab at the bottom to the one in view. */
function placesIn({ routes: [tabs, ...stacked] }: NavigationState): Place[] {
  const tab = tabs?.state?.routes[tabs.state.index ?? 0];
  const params: TabRoutes['Progress'] = tab?.params;
  const name =
    tab?.name === 'Progress' && params?.view === 'class' ? 'MarkSheet' : (tab?.name ?? 'Home');
  return [{ name, key: name }, ...stacked];
}

function errandAmong(places: readonly Place[]): string {
  const [root] = ERRAND_ROOTS.flatMap((name) => places.find((place) => place.name === name) ?? []);
  return (root ?? places.at(-1))?.key ?? '';
}

interface ErrandsProps {
  state: NavigationState;
  children: ReactNode;
}

/** Follows the user from screen to screen: pauses touches, and locks when an errand is left. */
export function Errands({ state, children }: ErrandsProps): ReactElement {
  const { lock } = useServices().pin;
  const places = placesIn(state);
  const errand = errandAmong(places);
  useTouchPauseOnExit(places.at(-1)?.key);
  useEffect(() => lock.close, [lock, errand]);
  return <Errand value={errand}>{children}</Errand>;
}
