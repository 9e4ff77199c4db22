import { addMinutes } from 'date-fns/addMinutes';
import { startOfYesterday } from 'date-fns/startOfYesterday';
import { subWeeks } from 'date-fns/subWeeks';

import { start } from '@/rules/bout';
import { conditionsFor } from '@/rules/classes';
import { pupilOpponent, scoredSides } from '@/rules/lineup';
import type { Player } from '@/rules/players';
import { SCORER_TYPES, type ScorerType } from '@/rules/scorers';
import { defaultSetup, type Setup } from '@/rules/setup';
import { defaultConfig, type ZoneConfig } from '@/rules/zones';
import { newId } from '@/services/ids';
import type { Device } from '@/services/ports';
import { openServices, type Services } from '@/services/services';

import { playBout } from './bout';
import { inventClass } from './pupils';
import { seededRandom } from './random';

export const TEST_PIN = '2468';

interface Lesson {
  scorer: ScorerType;
  bothScored?: boolean;
  /** How that day differed from the class's settings. */
  zones?: Partial<ZoneConfig>;
  setup?: Partial<Setup>;
}

/** A lesson a week. The zone narrows after the first, and one lesson is short of time. */
const TERM: Lesson[] = [
  { scorer: 'rear', zones: { rearDepthPct: 40 } },
  { scorer: 'exchanges' },
  { scorer: 'rear' },
  { scorer: 'side' },
  { scorer: 'rear' },
  { scorer: 'smash' },
  { scorer: 'rear', setup: { durationSec: 120 } },
  { scorer: 'side' },
  { scorer: 'rear' },
  { scorer: 'smash' },
  { scorer: 'exchanges', bothScored: true },
  { scorer: 'rear', bothScored: true },
];

/** 3A has a narrower rear zone. 4B has a table of four, and plays the side zones as a series. */
function setUpClasses({ classes }: Services, table: readonly Player[]): void {
  const series = { mode: 'ratio', ratioLimit: 'balls', balls: 10, goal: 6 } as const;
  classes.saveZones('3A', { ...defaultConfig('rear'), rearDepthPct: 20 }, 'thisClass');
  classes.saveSetup('4B', 'side', { ...defaultSetup('side'), ...series });
  classes.saveTable(
    '4B',
    table.map(({ id }) => id),
  );
  for (const scorer of SCORER_TYPES) classes.saveThresholds('4B', scorer, [20, 35, 55]);
}

/** Two invented classes and a term of their sessions, behind the test PIN. */
export async function fillWithDemo(device: Device): Promise<void> {
  const services = await openServices(device);
  const { players, classes, sessions, storage, pin } = services;
  const random = seededRandom(2468);
  const older = players.add(inventClass('3A', 24));
  const younger = players.add(inventClass('4B', 28, 24));
  // The last two are on another tablet.
  const pupils = [...older, ...younger.slice(0, -2)];
  setUpClasses(services, younger.slice(0, 4));

  for (const [week, { scorer, bothScored = false, ...changes }] of TERM.entries()) {
    const day = subWeeks(startOfYesterday(), TERM.length - 1 - week);
    for (const [place, { id, className = '' }] of pupils.entries()) {
      const partner = pupils[place % 2 === 0 ? place + 1 : place - 1];
      const attendance = random();
      if (!partner || attendance < 0.06 || (bothScored && place % 2 === 1)) continue;
      const { zones, setup } = classes.drillOf(className, scorer);
      const drill = {
        zones: { ...zones, ...changes.zones },
        setup: { ...setup, ...changes.setup },
      };
      const lineups = scoredSides(
        { playerId: id, opponent: pupilOpponent(partner.id) },
        bothScored,
      );
      const planned = {
        ...conditionsFor(drill, lineups.length),
        id: newId(device),
        startedAt: addMinutes(day, 8 * 60 + place * 4).toISOString(),
        sides: lineups.map((lineup) => ({ ...lineup, sessionId: newId(device) })),
      };
      const skill = ((place * 37) % 50) / 100 + week * 0.04;
      const seconds = attendance < 0.09 ? 72 : drill.setup.durationSec;
      const pace = (scorer === 'smash' ? 0.06 : 0.18) * (0.8 + skill / 2);
      const play = { skill, seconds, balls: Math.round(seconds * pace) * lineups.length };
      const bout = playBout(start(planned, 0), play, random);
      await storage.queue.run('demo', (writer) => sessions.add(writer, bout));
    }
  }

  for (const leaver of older.slice(0, 1)) players.markDeleted(leaver.id);
  await pin.choose(TEST_PIN);
}
