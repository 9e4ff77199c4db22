import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

export function usePinIsSet(): boolean {
  return useStore(useServices().pin.state, ({ isSet }) => isSet);
}

/** The one guard: tells whether the PIN is needed, and locks again when the caller leaves view. */
export function useLocked(): boolean {
  const { pin } = useServices();
  const isSet = usePinIsSet();
  const unlocked = useStore(pin.unlocked);
  const inView = useIsFocused();
  // Not useFocusEffect: there a new screen takes hold before the old one lets go, and stays open.
  useLayoutEffect(() => (inView ? pin.hold() : undefined), [inView, pin]);
  return isSet && !unlocked;
}
