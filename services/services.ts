import { openClasses, type ClassService } from './classes';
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
  // An upgrade is stored in this order: what it made comes before what it was made from.
  const settings = openSettings(storage, device);
  const classes = openClasses(storage, device.clock, settings);
  const players = openPlayers(storage, device, settings);
  const sessions = createSessions(storage, players);
  const entities = { settings, classes, players, sessions };
  const live = await openLive(storage, device, entities);
  return {
    ...entities,
    device,
    storage,
    live,
    erasure: await openErasure(storage, { ...entities, live }),
    pin: await openPin(storage, device),
    feedback: openFeedback(storage, device),
    renameClass: (from, to) => renameClass(entities, from, to),
  };
}
