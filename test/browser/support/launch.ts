import type { Page } from '@playwright/test';
import { subMinutes } from 'date-fns/subMinutes';

import { advance, end, start } from '@/rules/bout';
import { classOf } from '@/rules/class-names';
import { conditionsFor } from '@/rules/classes';
import { pupilOpponent, scoredSides } from '@/rules/lineup';
import type { PlayerDraft } from '@/rules/players';
import { pressKind, recordTap } from '@/rules/recording';
import type { ImpactKind, ScorerType } from '@/rules/scorers';
import { defaultSetup, type Setup } from '@/rules/setup';
import { defaultConfig, type ZoneConfig } from '@/rules/zones';
import { openServices, type Services } from '@/services/services';
import type { Settings } from '@/services/settings';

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
interface Bout extends Partial<Omit<Setup, 'balls'>> {
  /** The length of a series, with the ratio mode and `ratioLimit: 'balls'`. */
  series?: number;
  player?: string;
  /** A pupil's name. */
  opponent?: string;
  scorer?: ScorerType;
  zones?: Partial<ZoneConfig>;
  /** Taps on the table, and presses of a kind's button. */
  balls?: (Spot | ImpactKind)[];
  /** With these, both players are scored. The opponent's session is s1b, s2b… */
  opponentBalls?: (Spot | ImpactKind)[];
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
  /** The names of the pupils at this device's table. */
  table?: string[];
  settings?: Partial<Settings>;
  pin?: string;
  prepare?: (services: Services) => unknown;
}

const pupilNamed = ({ players }: Services, wanted: string) =>
  players.state.getState().find(({ name }) => name === wanted)!;

function planOf(services: Services, bout: Bout) {
  const { player = 'Zoé', opponent, scorer = 'rear', balls = [], opponentBalls } = bout;
  const idOf = (name: string) => pupilNamed(services, name).id;
  const lineup = {
    playerId: idOf(player),
    opponent: opponent ? pupilOpponent(idOf(opponent)) : undefined,
  };
  const lineups = scoredSides(lineup, !!opponentBalls);
  const drill = {
    setup: { ...defaultSetup(scorer), ...bout, balls: bout.series ?? 10 },
    zones: { ...defaultConfig(scorer), ...bout.zones },
  };
  const moves = [balls, opponentBalls ?? []].flatMap((own, hitter) =>
    own.map((ball) => ({ ball, hitter })),
  );
  return { conditions: conditionsFor(drill, lineups.length), lineups, moves };
}

function save(services: Services, planned: SavedBout, place: number) {
  const { daysAgo = 0, endedAtSec = 1200 } = planned;
  const { conditions, lineups, moves } = planOf(services, planned);
  const id = `s${place + 1}`;
  const sides = lineups.map((lineup, side) => ({ ...lineup, sessionId: side ? `${id}b` : id }));
  const startedAt = subMinutes(NOW, (daysAgo * 24 + 1) * 60 - place).toISOString();
  let bout = start({ ...conditions, id, sides, startedAt }, 0);
  for (const { ball, hitter } of moves)
    bout =
      typeof ball === 'string'
        ? pressKind(bout, ball)
        : recordTap(bout, { x: ball[0], y: ball[1] }, hitter);
  const finished = end(advance(bout, endedAtSec * 1000));
  return services.storage.queue.run(id, (writer) => services.sessions.add(writer, finished));
}

function leaveOpen(services: Services, bout: Bout) {
  const { live } = services;
  const { conditions, lineups, moves } = planOf(services, bout);
  live.start(conditions, lineups);
  for (const { ball, hitter } of moves) {
    if (typeof ball === 'string') live.recorder().press(ball);
    else live.recorder().tap({ x: ball[0], y: ball[1] }, hitter);
  }
  live.pause();
}

function seat(services: Services, names: string[]) {
  const pupils = names.map((name) => pupilNamed(services, name));
  const ids = pupils.map(({ id }) => id);
  services.classes.saveTable(classOf(pupils[0]!), ids);
}

/** Opens the app at `path` on a device that holds `school`, with a clock that tests can move. */
export async function launch(page: Page, path = '/', school: School = {}) {
  const { players = PUPILS, saved = [], open, table, settings, pin, prepare } = school;
  await seed(page, async (device) => {
    const clock = { now: () => NOW, monotonic: () => 0 };
    const services = await openServices({ ...device, clock });
    services.players.add(players);
    for (const [place, bout] of saved.entries()) await save(services, bout, place);
    if (open) leaveOpen(services, open);
    if (table) seat(services, table);
    if (settings) services.settings.change(settings);
    if (pin) await services.pin.choose(pin);
    await prepare?.(services);
  });
  await page.clock.install({ time: NOW });
  await page.goto(path);
}
