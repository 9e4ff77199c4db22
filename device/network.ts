import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/services/ports';

export function createNetwork(): Network {
  // Left to itself, NetInfo polls an outside address to learn whether the internet answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange(listener) {
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected === true));
    },
  };
}
