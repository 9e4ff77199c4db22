import '@/global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { fontFiles } from '@/assets/fonts';
import { AppFrame } from '@/components/layout/AppFrame';
import { WordsProvider } from '@/components/layout/WordsProvider';
import { ErrorScreen } from '@/components/shared/ErrorScreen';
import { languageFor } from '@/rules/language';
import { startLaunch } from '@/services/launch';
import type { Device } from '@/services/ports';

import { RunningApp } from './running';

/**
 * The whole app, on the device that an entry point hands in. The services open here, outside
 * React: Android mounts the app again each time it recreates its activity.
 */
export function createApp(device: Device): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const launchState = startLaunch(device);

  return function Rebond(): ReactNode {
    const [fontsLoaded, fontError] = useFonts(fontFiles);
    const launch = useStore(launchState);
    const ready = (fontsLoaded || !!fontError) && launch.stage !== 'opening';

    useEffect(() => {
      if (ready) SplashScreen.hide();
    }, [ready]);

    if (!ready) return null;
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
  };
}
