import { registerRootComponent } from 'expo';

import { createApp } from '@/app/root';
import { createDevDevice } from '@/dev/device';
import { fillWithDemo } from '@/dev/sample/demo';
import { createMemoryStore } from '@/test/stand-ins/memory-store';

const inMemory = { ...createDevDevice(), store: createMemoryStore(), secrets: createMemoryStore() };
const filled = fillWithDemo(inMemory);
// The app may have the store once the sample data is in it.
const device = { ...inMemory, store: { ...inMemory.store, claim: () => filled } };

registerRootComponent(createApp(device));
