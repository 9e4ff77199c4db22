import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenShape } from '@/hooks/useScreenShape';

interface SidePanelProps {
  /** Takes all the room that the panel leaves. */
  beside: ReactNode;
  children: ReactNode;
}

/**
 * A panel under the table, or beside it on a screen on its side. Live and Results share it, so
 * that Save never lies where the table was.
 */
export function SidePanel({ beside, children }: SidePanelProps): ReactElement {
  const { landscape } = useScreenShape();
  return (
    <View className={landscape ? 'flex-1 flex-row' : 'flex-1'}>
      <View className="flex-1">{beside}</View>
      <View className={landscape ? 'w-[380px] max-w-[56%]' : ''}>{children}</View>
    </View>
  );
}
