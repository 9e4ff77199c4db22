import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from './ports';
import { openServices, type Services } from './services';
import { NewerFormatError } from './storage/storage';

export type LaunchObstacle = 'otherTab' | 'newerData' | 'noStorage';

export type Launch =
  | { stage: 'opening' }
  | { stage: 'open'; services: Services }
  | { stage: 'blocked'; obstacle: LaunchObstacle; retry?: () => void };

/** Claims the store and opens the services, or says what stands in the way. */
export function startLaunch(device: Device): StoreApi<Launch> {
  const launch = createStore<Launch>(() => ({ stage: 'opening' }));
  const reach = (next: Launch): void => launch.setState(next, true);
  let claimed = false;

  async function open(): Promise<void> {
    reach({ stage: 'opening' });
    try {
      if (!claimed)
        await device.store.claim(() => reach({ stage: 'blocked', obstacle: 'otherTab' }));
      claimed = true;
      reach({ stage: 'open', services: await openServices(device) });
    } catch (error) {
      if (error instanceof NewerFormatError)
        return reach({ stage: 'blocked', obstacle: 'newerData' });
      device.log('Could not open the store', error);
      reach({ stage: 'blocked', obstacle: 'noStorage', retry: () => void open() });
    }
  }

  void open();
  return launch;
}
