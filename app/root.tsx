import '@/global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { lazy, type ComponentType, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { fontFiles } from '@/assets/fonts';
import { startLaunch } from '@/services/launch';
import type { Device } from '@/services/ports';

/**
 * The whole app, on the device that an entry point hands in. The services open here, outside
 * React: Android mounts the app again each time it recreates its activity.
 */
export function createApp(device: Device): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  // Asked for at once, so that the screens' code loads alongside the fonts and the data.
  const shell = import('./shell');
  const Shell = lazy(() => shell);
  const launchState = startLaunch(device);

  return function Rebond(): ReactNode {
    const [fontsLoaded, fontError] = useFonts(fontFiles);
    const launch = useStore(launchState);
    const ready = (fontsLoaded || !!fontError) && launch.stage !== 'opening';
    return ready && <Shell device={device} launch={launch} />;
  };
}
