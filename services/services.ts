import { openClasses, type ClassService } from './classes';
import { forgetMendedDamage } from './damage-seen';
import { openErasedPlayers } from './erased-players';
import { openErasure, type ErasureService } from './erasure';
import { openFeedback, type FeedbackService } from './feedback';
import { openLive, type LiveService } from './live';
import { openPin, type PinService } from './pin/pin';
import { openPlayers, type PlayerService } from './players';
import type { Device } from './ports';
import { renameClass } from './rename-class';
import { createSessions, type SessionService } from './sessions';
import { openSettings, type SettingsService } from './settings';
import { openStorage, type Storage } from './storage/storage';

export interface Services {
  device: Pick<Device, 'activity' | 'clock' | 'haptics' | 'log' | 'sound'>;
  storage: Pick<Storage, 'queue' | 'damage'>;
  settings: SettingsService;
  players: PlayerService;
  classes: ClassService;
  sessions: SessionService;
  live: LiveService;
  erasure: ErasureService;
  pin: PinService;
  feedback: FeedbackService;
  renameClass(from: string, to: string): Promise<void>;
}

/** Reads what is stored and builds each service once. */
export async function openServices(device: Device): Promise<Services> {
  const storage = await openStorage(device);
  const settings = openSettings(storage, device);
  const classes = openClasses(storage, device.clock, settings);
  const erased = openErasedPlayers(storage);
  const players = openPlayers(storage, device, { settings, classes, erased });
  const sessions = createSessions(storage, players);
  sessions.loaded.subscribe(() => forgetMendedDamage(storage, settings));
  const entities = { settings, classes, players, sessions };
  const live = await openLive(storage, device, entities);
  return {
    ...entities,
    device,
    storage,
    live,
    erasure: await openErasure(storage, { ...entities, live, erased }),
    pin: await openPin(storage, device),
    feedback: openFeedback(storage, device),
    renameClass: (from, to) => renameClass(storage.queue, entities, from, to),
  };
}
