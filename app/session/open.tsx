import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';

import type { StackScreen } from '@/app/routes';
import { useOpenSession } from '@/hooks/useOpenSession';
import type { ScorerType } from '@/rules/scorers';

import { Live } from './live';
import { UnsavedResults } from './results';

// Naming the tab draws both navigators twice more, so it is left out when Home lies just below.
function goHome(navigation: StackScreen<'OpenSession'>['navigation']): void {
  const [tabs] = navigation.getState().routes;
  const tab = (tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Home';
  if (tab === 'Home') navigation.popToTop();
  else navigation.popTo('Tabs', { screen: 'Home' });
}

/** One route follows the open session's state, so no way back leads to a stale Live or Results. */
export function OpenSessionScreen({ navigation }: StackScreen<'OpenSession'>): ReactNode {
  const config = useOpenSession(({ configSnapshot }) => configSnapshot);
  const finished = useOpenSession((session) => session.state === 'finished' && session);
  const nextScorer = useRef<ScorerType>(undefined);

  useEffect(() => {
    if (config) return;
    if (nextScorer.current) navigation.replace('Setup', { scorer: nextScorer.current });
    else goHome(navigation);
  }, [config, navigation]);

  if (finished)
    return (
      <UnsavedResults
        open={finished}
        onSaving={(next) => (nextScorer.current = next)}
        onBack={navigation.goBack}
      />
    );
  return config && <Live config={config} />;
}
