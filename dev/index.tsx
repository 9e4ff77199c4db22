import { registerRootComponent } from 'expo';

import { Rebond } from '@/app/root';

import { createDevDevice } from './device';

const device = createDevDevice();

registerRootComponent(() => <Rebond device={device} />);
