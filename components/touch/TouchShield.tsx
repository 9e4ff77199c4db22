import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useTouches } from './touch-context';

/**
 * Covers its window while touches are paused. It shrinks rather than unmounts: Android drops every
 * finger that follows one whose view is gone.
 */
export function TouchShield({ testID }: { testID?: string }): ReactElement {
  const paused = useStore(useTouches().pauses, (count) => count > 0);
  return <View collapsable={false} testID={testID} style={paused && StyleSheet.absoluteFill} />;
}
