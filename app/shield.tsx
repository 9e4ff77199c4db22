import type { NavigationState } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useShieldOnExit } from '@/components/ui/TouchShield';

interface StackShieldProps {
  state: NavigationState;
  children: ReactNode;
}

function ShieldOnExit(): null {
  useShieldOnExit();
  return null;
}

/** The second touch of a double tap must not press anything on the screen that the first opened. */
export function StackShield({ state, children }: StackShieldProps): ReactElement {
  const top = state.routes[state.index];
  const [shielded, setShielded] = useState(top?.key);
  // Live guards itself: on Android a thumb that came to rest on the shield would block every ball.
  if (top?.name !== 'OpenSession' && top?.key !== shielded) setShielded(top?.key);
  return (
    <>
      {children}
      <ShieldOnExit key={shielded} />
    </>
  );
}
