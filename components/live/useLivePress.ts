import type { RefObject } from 'react';
import type { View } from 'react-native';

import { SLOW_PRESS_MS } from '@/constants/timing';

import { useTouchTarget } from './TouchSurface';

interface LivePress {
  ref: RefObject<View | null>;
  disabled: boolean;
  onPress: () => void;
  delayLongPress: number;
  onLongPress: () => void;
}

/** Props for a button that works while another finger is down, and that a resting thumb spares. */
export function useLivePress(onPress: () => void, disabled = false): LivePress {
  const ref = useTouchTarget((_spot, crowded) => (crowded && !disabled ? onPress : undefined));
  // Having a long-press handler is what keeps a long touch from counting as a press.
  return { ref, disabled, onPress, delayLongPress: SLOW_PRESS_MS, onLongPress: () => undefined };
}
