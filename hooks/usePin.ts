import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Names what the user is busy with. One entry of the PIN serves one errand. */
export const Errand = createContext('');

export function usePinIsSet(): boolean {
  return useStore(useServices().pin.state, ({ isSet }) => isSet);
}

/** Whether the PIN is needed now. */
export function useLocked(): boolean {
  const openFor = useStore(useServices().pin.lock.openFor);
  return usePinIsSet() && openFor !== use(Errand);
}
