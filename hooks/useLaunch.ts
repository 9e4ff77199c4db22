import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';

import { createTranslator } from '@/i18n/translator';
import { languageFor } from '@/rules/language';
import type { Device } from '@/services/ports';
import { openServices, type Services } from '@/services/services';
import { NewerFormatError } from '@/services/storage/storage';

export type LaunchObstacle = 'otherTab' | 'newerData' | 'noStorage';

interface Launch {
  translator: i18n;
  services?: Services;
  obstacle?: LaunchObstacle;
  retry?: () => void;
}

/** Claims the store and opens the services, or says what stands in the way. */
export function useLaunch(device: Device): Launch {
  const [translator] = useState(() => createTranslator(languageFor(device.languageCode)));
  const [outcome, setOutcome] = useState<Omit<Launch, 'translator'>>({});

  useEffect(() => {
    let claimed = false;

    function retry(): void {
      setOutcome({});
      void launch();
    }

    async function launch(): Promise<void> {
      try {
        if (!claimed) await device.store.claim(() => setOutcome({ obstacle: 'otherTab' }));
        claimed = true;
        const services = await openServices(device);
        await translator.changeLanguage(services.settings.state.getState().language);
        services.settings.state.subscribe(({ language }, before) => {
          if (language !== before.language) void translator.changeLanguage(language);
        });
        setOutcome({ services });
      } catch (error) {
        setOutcome(
          error instanceof NewerFormatError
            ? { obstacle: 'newerData' }
            : { obstacle: 'noStorage', retry },
        );
      }
    }

    void launch();
  }, [device, translator]);

  return { translator, ...outcome };
}
