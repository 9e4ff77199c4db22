import { openFeedback, type FeedbackService } from './feedback';
import { openLive, type LiveService } from './live';
import { openPin, type PinService } from './pin';
import { openPlayers, type PlayerService } from './players';
import type { Clock, Device, Sound } from './ports';
import { createSchoolYear, type SchoolYearService } from './school-year';
import { createSavedSessions, type SessionService } from './sessions';
import { openSettings, type SettingsService } from './settings';
import { openSetups, type SetupService } from './setups';
import { openStorage, type Storage } from './storage/storage';
import { openZones, type ZoneService } from './zones';

export interface Services {
  storage: Pick<Storage, 'queue' | 'unreadable'>;
  players: PlayerService;
  zones: ZoneService;
  setups: SetupService;
  settings: SettingsService;
  pin: PinService;
  feedback: FeedbackService;
  sessions: SessionService;
  live: LiveService;
  schoolYear: SchoolYearService;
  sound: Sound;
  clock: Clock;
}

/** Reads what is stored and builds each service once. */
export async function openServices(device: Device): Promise<Services> {
  const storage = await openStorage(device.store);
  const [players, zones, setups, settings, pin, feedback] = await Promise.all([
    openPlayers(storage, device),
    openZones(storage, device.clock),
    openSetups(storage),
    openSettings(storage, device),
    openPin(storage, device),
    openFeedback(storage, device),
  ]);
  const sessions = createSavedSessions(storage, players);
  const live = await openLive(storage, device, { sessions, settings });
  const schoolYear = createSchoolYear(storage, { players, sessions, live, setups });
  return {
    storage,
    players,
    zones,
    setups,
    settings,
    pin,
    feedback,
    sessions,
    live,
    schoolYear,
    sound: device.sound,
    clock: device.clock,
  };
}
