import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '@/services/ports';

function pulse(style: ImpactFeedbackStyle): void {
  // Most tablets cannot vibrate; the ring around the latest ball answers for them.
  impactAsync(style).catch(() => undefined);
}

export const haptics: Haptics = {
  ball: () => pulse(ImpactFeedbackStyle.Light),
  undo: () => pulse(ImpactFeedbackStyle.Heavy),
  tab: () => pulse(ImpactFeedbackStyle.Soft),
};
