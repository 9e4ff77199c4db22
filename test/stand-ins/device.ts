import type { Device, OutgoingFeedback } from '@/services/ports';

import { createStandInSender } from './feedback-sender';
import { createMemoryStore } from './memory-store';

interface Signal {
  onChange(listener: (value: boolean) => void): () => void;
  emit(value: boolean): void;
}

interface StandInDevice extends Device {
  network: Signal;
  activity: Signal;
  /** What a person holding the device, or the maker, would have noticed. */
  noticed: { beeps: number; pulses: string[]; awake: boolean; delivered: OutgoingFeedback[] };
  logged: { what: string; cause: unknown }[];
}

function createSignal(): Signal {
  const listeners = new Set<(value: boolean) => void>();
  return {
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

// Shared by every stand-in, so that runs repeat and yet a relaunch never reuses an id.
let seed = 1;

function nextByte(): number {
  seed = (seed * 48271) % 2147483647;
  return seed % 256;
}

/** A whole device in memory. Its clock follows Jest's fake timers. */
export function createStandInDevice(
  parts: Partial<Omit<Device, 'network' | 'activity'>> = {},
): StandInDevice {
  const noticed: StandInDevice['noticed'] = { beeps: 0, pulses: [], awake: false, delivered: [] };
  const network = createSignal();
  const logged: StandInDevice['logged'] = [];
  return {
    noticed,
    logged,
    log: (what, cause) => logged.push({ what, cause }),
    network,
    activity: createSignal(),
    store: createMemoryStore(),
    secrets: createMemoryStore(),
    clock: {
      now: () => new Date(),
      monotonic: () => performance.now(),
      sleep: async () => undefined,
    },
    sound: { prepare: () => undefined, beep: () => (noticed.beeps += 1) },
    haptics: {
      ball: () => noticed.pulses.push('ball'),
      undo: () => noticed.pulses.push('undo'),
      tab: () => noticed.pulses.push('tab'),
    },
    keepAwake: { set: (awake) => (noticed.awake = awake) },
    languageCode: 'en',
    randomBytes: (count) => Uint8Array.from({ length: count }, nextByte),
    feedbackSender: createStandInSender(network, (message) => noticed.delivered.push(message)),
    ...parts,
  };
}
