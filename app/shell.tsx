import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppFrame } from '@/components/layout/AppFrame';
import { WordsProvider } from '@/components/layout/WordsProvider';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { StorageAlerts } from '@/components/shared/StorageAlerts';
import { Trouble } from '@/components/shared/Trouble';
import type { Launch } from '@/hooks/useLaunch';
import { ServicesContext } from '@/hooks/useServices';
import { languageFor } from '@/rules/language';
import type { Device } from '@/services/ports';
import type { Services } from '@/services/services';

import { AppStack } from './_layout';

/** The services outlive an error while drawing, and the open session with them. */
function RunningApp({ services }: { services: Services }): ReactElement {
  const [recoveries, setRecoveries] = useState(0);
  const language = useStore(services.settings.state, (settings) => settings.language);
  return (
    <ServicesContext value={services}>
      <WordsProvider language={language} clock={services.clock}>
        <StorageAlerts />
        <ErrorBoundary
          key={recoveries}
          onError={services.live.pause}
          fallback={<Trouble cause="crash" onWayOut={() => setRecoveries(recoveries + 1)} />}
        >
          <AppStack startAtHome={recoveries > 0} />
        </ErrorBoundary>
      </WordsProvider>
    </ServicesContext>
  );
}

/** All that is drawn, once the launch has an outcome. */
export default function Shell({
  device,
  services,
  obstacle,
  retry,
}: Launch & { device: Device }): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <AppFrame>
        {obstacle && (
          <WordsProvider language={languageFor(device.languageCode)} clock={device.clock}>
            <Trouble cause={obstacle} onWayOut={retry} />
          </WordsProvider>
        )}
        {services && <RunningApp services={services} />}
      </AppFrame>
    </SafeAreaProvider>
  );
}
