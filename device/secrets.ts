import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { SecretStore } from '@/services/ports';

import { store } from './store';

const keychain: SecretStore = {
  get: (key) => SecureStore.getItemAsync(key),
  set: (key, value) => SecureStore.setItemAsync(key, value),
  remove: (key) => SecureStore.deleteItemAsync(key),
};

// A browser has no secure store.
export const secrets: SecretStore = Platform.OS === 'web' ? store : keychain;
