import '@/global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { fontFiles } from '@/assets/fonts';
import { AppFrame } from '@/components/layout/AppFrame';
import { WordsProvider } from '@/components/layout/WordsProvider';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { StorageAlerts } from '@/components/shared/StorageAlerts';
import { Trouble } from '@/components/shared/Trouble';
import { useLaunch } from '@/hooks/useLaunch';
import { ServicesContext } from '@/hooks/useServices';
import type { Device } from '@/services/ports';
import type { Services } from '@/services/services';

import { AppStack } from './_layout';

void SplashScreen.preventAutoHideAsync();

/** The services outlive an error while drawing, and the open session with them. */
function RunningApp({ services }: { services: Services }): ReactElement {
  const [recoveries, setRecoveries] = useState(0);
  return (
    <ServicesContext value={services}>
      <StorageAlerts />
      <ErrorBoundary
        key={recoveries}
        onError={services.live.pause}
        fallback={<Trouble cause="crash" onWayOut={() => setRecoveries(recoveries + 1)} />}
      >
        <AppStack startAtHome={recoveries > 0} />
      </ErrorBoundary>
    </ServicesContext>
  );
}

/** The whole app, on the device that an entry point hands in. */
export function Rebond({ device }: { device: Device }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const { translator, services, obstacle, retry } = useLaunch(device);
  const ready = (fontsLoaded || !!fontError) && !!(services ?? obstacle);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    ready && (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <WordsProvider translator={translator} clock={device.clock}>
          <AppFrame>
            {obstacle && <Trouble cause={obstacle} onWayOut={retry} />}
            {services && <RunningApp services={services} />}
          </AppFrame>
        </WordsProvider>
      </SafeAreaProvider>
    )
  );
}
