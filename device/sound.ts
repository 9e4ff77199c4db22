import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import beepFile from '@/assets/sounds/beep.wav';
import type { Sound } from '@/services/ports';

const VIBRATION_MS = 800;

// One player for the app's life: a screen's own would be released before it had played.
export function createSound(): Sound {
  let player: AudioPlayer | undefined;
  let failed = false;

  async function load(): Promise<AudioPlayer> {
    if (player) return player;
    player = createAudioPlayer(beepFile);
    player.addListener('playbackStatusUpdate', ({ error }) => {
      if (error) failed = true;
    });
    await setAudioModeAsync({ playsInSilentMode: true });
    return player;
  }

  async function play(): Promise<void> {
    const loaded = await load();
    if (failed) throw new Error('The beep did not load');
    await loaded.seekTo(0);
    loaded.play();
  }

  return {
    prepare: () => void load().catch(() => (failed = true)),
    beep: () => void play().catch(() => Vibration.vibrate(VIBRATION_MS)),
  };
}
