import { useEffect, useState } from 'react';

import type { Device } from '@/services/ports';
import { openServices, type Services } from '@/services/services';
import { NewerFormatError } from '@/services/storage/storage';

export type LaunchObstacle = 'otherTab' | 'newerData' | 'noStorage';

export interface Launch {
  services?: Services;
  obstacle?: LaunchObstacle;
  retry?: () => void;
}

/** Claims the store and opens the services, or says what stands in the way. */
export function useLaunch(device: Device): Launch | undefined {
  const [outcome, setOutcome] = useState<Launch>();

  useEffect(() => {
    let claimed = false;

    function retry(): void {
      setOutcome(undefined);
      void launch();
    }

    async function launch(): Promise<void> {
      try {
        if (!claimed) await device.store.claim(() => setOutcome({ obstacle: 'otherTab' }));
        claimed = true;
        setOutcome({ services: await openServices(device) });
      } catch (error) {
        setOutcome(
          error instanceof NewerFormatError
            ? { obstacle: 'newerData' }
            : { obstacle: 'noStorage', retry },
        );
      }
    }

    void launch();
  }, [device]);

  return outcome;
}
