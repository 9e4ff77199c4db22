import { createAudioPlayer, preload, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

import beepFile from '@/assets/sounds/beep.wav';
import type { Sound } from '@/services/ports';

const VIBRATION_MS = 800;
const AFTER_START_MS = 1500;

// One player for the app's life: a screen's own would be released before it had played.
export function createSound(): Sound {
  let player: AudioPlayer | undefined;
  let failed = false;
  // A failure arrives as a status, which can come after the beep was asked for.
  let beepOwed = false;

  // A browser fetches the file, and the gym may have no network by the first Start.
  if (Platform.OS === 'web') setTimeout(() => void preload(beepFile), AFTER_START_MS);

  function fail(): void {
    if (beepOwed) Vibration.vibrate(VIBRATION_MS);
    beepOwed = false;
    failed = true;
  }

  async function load(): Promise<void> {
    if (player && !failed) return;
    player?.remove();
    player = createAudioPlayer(beepFile);
    failed = false;
    player.addListener('playbackStatusUpdate', ({ error, playing }) => {
      if (error) fail();
      else if (playing) beepOwed = false;
    });
    // If this is refused, a device that is not muted still beeps.
    await setAudioModeAsync({ playsInSilentMode: true }).catch(() => undefined);
  }

  async function play(): Promise<void> {
    beepOwed = true;
    if (failed) return fail();
    await load();
    await player?.seekTo(0);
    player?.play();
  }

  return {
    prepare: () => void load().catch(fail),
    beep: () => void play().catch(fail),
  };
}
