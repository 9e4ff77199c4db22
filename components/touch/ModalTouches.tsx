import type { ReactElement, ReactNode, SyntheticEvent } from 'react';
import { View } from 'react-native';

import { useTouches } from './touch-context';
import { TouchShield } from './TouchShield';

/** Gives a modal's window its own shield, and keeps its touches from the screen underneath. */
export function ModalTouches({ children }: { children: ReactNode }): ReactElement {
  const { noteActivity } = useTouches();

  function keepHere(event: Pick<SyntheticEvent, 'stopPropagation'>): void {
    noteActivity();
    event.stopPropagation();
  }

  return (
    <View className="flex-1" onTouchStart={keepHere} onPointerDown={keepHere}>
      {children}
      <TouchShield />
    </View>
  );
}
