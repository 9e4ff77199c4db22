import { addMinutes } from 'date-fns/addMinutes';
import { startOfYesterday } from 'date-fns/startOfYesterday';
import { subWeeks } from 'date-fns/subWeeks';

import type { ScorerType } from '@/rules/scorers';
import { start } from '@/rules/session';
import { defaultSetup } from '@/rules/setup';
import { defaultConfig } from '@/rules/zones';
import { newId } from '@/services/ids';
import type { Device } from '@/services/ports';
import { openServices } from '@/services/services';

import { playBout } from './bout';
import { inventClass } from './pupils';
import { seededRandom } from './random';

export const TEST_PIN = '2468';

/** A lesson a week. The zone narrows after the first, and one lesson is short of time. */
const TERM: { scorer: ScorerType; durationSec?: number; rearDepthPct?: number }[] = [
  { scorer: 'rear', rearDepthPct: 40 },
  { scorer: 'exchanges' },
  { scorer: 'rear' },
  { scorer: 'side' },
  { scorer: 'rear' },
  { scorer: 'smash' },
  { scorer: 'rear', durationSec: 120 },
  { scorer: 'side' },
  { scorer: 'rear' },
  { scorer: 'smash' },
  { scorer: 'exchanges' },
  { scorer: 'rear' },
];

/** Two invented classes and a term of their sessions, behind the test PIN. */
export async function fillWithDemo(device: Device): Promise<void> {
  const { players, sessions, settings, pin } = await openServices(device);
  const random = seededRandom(2468);
  const pupils = players.add([...inventClass('3A', 24), ...inventClass('4B', 27, 24)]);
  players.add(inventClass('4B', 1, 51));

  for (const [week, { scorer, durationSec = 240, ...zones }] of TERM.entries()) {
    const day = subWeeks(startOfYesterday(), TERM.length - 1 - week);
    for (const [place, pupil] of pupils.entries()) {
      const attendance = random();
      if (attendance < 0.06) continue;
      const seconds = attendance < 0.09 ? 72 : durationSec;
      const session = {
        ...defaultSetup(scorer),
        durationSec,
        scorerType: scorer,
        configSnapshot: { ...defaultConfig(scorer), ...zones },
        id: newId(device),
        playerId: pupil.id,
        startedAt: addMinutes(day, 8 * 60 + place * 4).toISOString(),
      };
      const skill = ((place * 37) % 50) / 100 + week * 0.04;
      const balls = Math.round(seconds * (scorer === 'smash' ? 0.06 : 0.18) * (0.8 + skill / 2));
      await sessions.writeNew(playBout(start(session, 0), { skill, balls, seconds }, random));
    }
  }

  for (const leaver of pupils.slice(0, 1)) players.markDeleted(leaver.id);
  settings.change({ thresholds: { rear: [20, 30, 40] } });
  await pin.choose(TEST_PIN);
}
