import { registerRootComponent } from 'expo';

import { createApp } from '@/app/root';

import { createDevDevice } from './device';

const device = createDevDevice();

registerRootComponent(createApp(device));
