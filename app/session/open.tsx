import { useEffect, useRef, useState, type ReactNode } from 'react';

import type { StackScreen } from '@/app/routes';
import { useBout } from '@/hooks/useBout';
import type { ScorerType } from '@/rules/scorers';

import { Live } from './live';
import { UnsavedResults } from './results';

/** One route follows the open bout's state, so no way back leads to a stale Live or Results. */
export function OpenSessionScreen({ navigation }: StackScreen<'OpenSession'>): ReactNode {
  const openId = useBout(({ id }) => id);
  const [shownId] = useState(openId);
  const closed = !openId || openId !== shownId;
  const finished = useBout((bout) => bout.state === 'finished' && bout);
  const nextScorer = useRef<ScorerType>(undefined);

  useEffect(() => {
    if (!closed) return;
    if (nextScorer.current) navigation.replace('Setup', { scorer: nextScorer.current });
    else navigation.popTo('Tabs', { screen: 'Home' });
  }, [closed, navigation]);

  if (closed) return null;
  if (!finished) return <Live />;
  return (
    <UnsavedResults
      bout={finished}
      onSaving={(next) => (nextScorer.current = next)}
      onBack={navigation.goBack}
    />
  );
}
