import { useFocusEffect } from '@react-navigation/native';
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
  useFocusEffect(pin.hold);
  return isSet && !unlocked;
}
