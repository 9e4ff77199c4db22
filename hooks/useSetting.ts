import { useStore } from 'zustand';

import type { Settings } from '@/services/settings';

import { useServices } from './useServices';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useServices();
  const value = useStore(settings.state, (all) => all[name]);
  return [value, (next) => settings.change({ [name]: next })];
}
