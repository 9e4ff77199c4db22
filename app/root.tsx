import '@/global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { lazy, type ReactNode } from 'react';

import { fontFiles } from '@/assets/fonts';
import { useLaunch } from '@/hooks/useLaunch';
import type { Device } from '@/services/ports';

void SplashScreen.preventAutoHideAsync();

// Asked for at once, so that a browser compiles the screens while the fonts and the data load.
const shell = import('./shell');
const Shell = lazy(() => shell);

/** The whole app, on the device that an entry point hands in. */
export function Rebond({ device }: { device: Device }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const launch = useLaunch(device);
  return (fontsLoaded || !!fontError) && launch && <Shell device={device} {...launch} />;
}
