import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTouches } from './touch-context';
import { TouchShield } from './TouchShield';

/** Gives a modal's window its own shield, and keeps its touches from the screen underneath. */
export function ModalTouches({ children }: { children: ReactNode }): ReactElement {
  const { tracker } = useTouches();
  useLayoutEffect(() => tracker.cover(), [tracker]);

  return (
    <View className="flex-1">
      {children}
      <TouchShield />
    </View>
  );
}
