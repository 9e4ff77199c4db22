import type { Page } from '@playwright/test';
import { subMinutes } from 'date-fns/subMinutes';

import type { PlayerDraft } from '@/rules/players';
import { pressKind, recordTap } from '@/rules/recording';
import type { ImpactKind, ScorerType } from '@/rules/scorers';
import { advance, end, start, type SessionPlan } from '@/rules/session';
import { defaultSetup, type Setup } from '@/rules/setup';
import { defaultConfig, type ZoneConfig } from '@/rules/zones';
import { openServices, type Services } from '@/services/services';

import { seed } from './seed';
import type { Spot } from './spots';

/** Thursday 12 March 2026, 10:00 in Paris. */
const NOW = new Date('2026-03-12T09:00:00Z');

export const PIN = '2468';

const PUPILS = [
  { name: 'Zoé', className: '4B' },
  { name: 'Hugo', className: '4B' },
  { name: 'Inès', className: '3A' },
];

/** Zoé's, on the rear scorer with its defaults, unless it says otherwise. */
interface Bout extends Partial<Setup> {
  player?: string;
  scorer?: ScorerType;
  zones?: Partial<ZoneConfig>;
  /** Taps on the table, and presses of a kind's button. */
  balls?: (Spot | ImpactKind)[];
}

interface SavedBout extends Bout {
  daysAgo?: number;
  endedAtSec?: number;
}

export interface School {
  players?: PlayerDraft[];
  /** Their ids are s1, s2… Each starts at 09:00 on its day, plus a minute for each before it. */
  saved?: SavedBout[];
  /** A session that was running when the app was last closed. */
  open?: Bout;
  pin?: string;
  prepare?: (services: Services) => unknown;
}

function planOf(services: Services, bout: Bout): SessionPlan {
  const { player = 'Zoé', scorer = 'rear' } = bout;
  const { mode, durationSec, layers } = { ...defaultSetup(scorer), ...bout };
  return {
    mode,
    durationSec,
    layers,
    scorerType: scorer,
    configSnapshot: { ...defaultConfig(scorer), ...bout.zones },
    playerId: services.players.state.getState().find(({ name }) => name === player)!.id,
  };
}

function save(services: Services, bout: SavedBout, place: number) {
  const { balls = [], daysAgo = 0, endedAtSec = 1200 } = bout;
  const startedAt = subMinutes(NOW, (daysAgo * 24 + 1) * 60 - place).toISOString();
  let session = start({ ...planOf(services, bout), id: `s${place + 1}`, startedAt }, 0);
  for (const ball of balls) {
    session =
      typeof ball === 'string'
        ? pressKind(session, ball)
        : recordTap(session, { x: ball[0], y: ball[1] });
  }
  return services.sessions.writeNew(end(advance(session, endedAtSec * 1000)));
}

function leaveOpen(services: Services, bout: Bout) {
  const { live } = services;
  live.start(planOf(services, bout));
  for (const ball of bout.balls ?? []) {
    if (typeof ball === 'string') live.press(ball);
    else live.tap({ x: ball[0], y: ball[1] });
  }
  live.pause();
}

/** Opens the app at `path` on a device that holds `school`, with a clock that tests can move. */
export async function launch(page: Page, path = '/', school: School = {}) {
  const { players = PUPILS, saved = [], open, pin, prepare } = school;
  await seed(page, async (device) => {
    const clock = { now: () => NOW, monotonic: () => 0 };
    const services = await openServices({ ...device, clock });
    services.players.add(players);
    for (const [place, bout] of saved.entries()) await save(services, bout, place);
    if (open) leaveOpen(services, open);
    if (pin) await services.pin.choose(pin);
    await prepare?.(services);
  });
  await page.clock.install({ time: NOW });
  await page.goto(path);
}
