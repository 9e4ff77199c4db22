import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { settle } from './user';

/** Android's own Back. */
export async function pressBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}
