import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from '@/components/layout/AppFrame';
import { WordsProvider } from '@/components/layout/WordsProvider';
import { ErrorScreen } from '@/components/shared/ErrorScreen';
import { languageFor } from '@/rules/language';
import type { Launch } from '@/services/launch';
import type { Device } from '@/services/ports';

import { RunningApp } from './running';

interface ShellProps {
  device: Device;
  launch: Exclude<Launch, { stage: 'opening' }>;
}

/** All that is drawn, once the launch has an outcome. */
export default function Shell({ device, launch }: ShellProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      {launch.stage === 'open' ? (
        <RunningApp services={launch.services} device={device} />
      ) : (
        <WordsProvider language={languageFor(device.languageCode)} device={device}>
          <AppFrame>
            <ErrorScreen cause={launch.obstacle} onWayOut={launch.retry} />
          </AppFrame>
        </WordsProvider>
      )}
    </SafeAreaProvider>
  );
}
