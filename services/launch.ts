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
  const isBlocked = (): boolean => launch.getState().stage === 'blocked';
  let claimed = false;

  async function open(): Promise<void> {
    reach({ stage: 'opening' });
    try {
      if (!claimed)
        await device.store.claim(() => reach({ stage: 'blocked', obstacle: 'otherTab' }));
      claimed = true;
      reach({ stage: 'opening' });
      const services = await openServices(device);
      // Another tab may have taken the store meanwhile.
      if (!isBlocked()) reach({ stage: 'open', services });
    } catch (error) {
      if (error instanceof NewerFormatError)
        return reach({ stage: 'blocked', obstacle: 'newerData' });
      device.log('Could not open the store', error);
      reach({ stage: 'blocked', obstacle: 'noStorage', retry });
    }
  }

  // A double tap must not open the services twice: each would write over the other.
  function retry(): void {
    if (isBlocked()) void open();
  }

  void open();
  return launch;
}
