import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { AppFrame } from '@/components/layout/AppFrame';
import { WordsProvider } from '@/components/layout/WordsProvider';
import { ErrorScreen } from '@/components/shared/ErrorScreen';
import { StorageAlerts } from '@/components/shared/StorageAlerts';
import { TouchRoot } from '@/components/touch/TouchRoot';
import { ServicesContext } from '@/hooks/useServices';
import type { Device } from '@/services/ports';
import type { Services } from '@/services/services';

import { AppStack } from './_layout';

interface RunningAppProps {
  services: Services;
  device: Device;
}

/** The services outlive an error while drawing, and the open bout with them. */
export function RunningApp({ services, device }: RunningAppProps): ReactElement {
  const [hasCrashed, setHasCrashed] = useState(false);
  const language = useStore(services.settings.state, (settings) => settings.language);

  function onCrash(error: unknown): void {
    device.log('A screen could not be drawn', error);
    services.live.pause();
    setHasCrashed(true);
  }

  return (
    <ServicesContext value={services}>
      <WordsProvider language={language} device={device}>
        <TouchRoot noteActivity={services.pin.lock.noteActivity}>
          <AppFrame>
            <StorageAlerts />
            <ErrorBoundary
              onError={onCrash}
              fallbackRender={({ resetErrorBoundary }) => (
                <ErrorScreen cause="crash" onWayOut={resetErrorBoundary} />
              )}
            >
              <AppStack startAtHome={hasCrashed} />
            </ErrorBoundary>
          </AppFrame>
        </TouchRoot>
      </WordsProvider>
    </ServicesContext>
  );
}
