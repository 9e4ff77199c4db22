import { seededRandom, type Random } from '@/dev/sample/random';
import { createPhoneStore, type PhoneStore, type WriteOutcome } from '@/test/stand-ins/phone-store';
import { VERSION_1 } from '@/test/unit/storage/frozen';
import {
  collectionsOf,
  isFailing,
  launch,
  mendAndRetry,
  relaunch,
  settle,
  workIn,
  type App,
} from '@/test/unit/support/app';
import { times } from '@/test/unit/support/play';

import { ACTIONS, pick, type Run } from './actions';
import { Model } from './model';

const SEEDS = Array.from({ length: 1000 }, (_, seed) => seed);
const ACTIONS_A_RUN = 150;
const KILLS_PER_WRITE = 0.04;
const LONGEST_WRITE_IN_TURNS = 40;

jest.useFakeTimers();

/** Makes writes slow, fail and land at random. Resolves when one of them meets a kill. */
function harass(store: PhoneStore, random: Random) {
  const outcomes: WriteOutcome[] = [
    'refused',
    'failsButLands',
    ...times(pick(random, [2, 8, 40])!, 'done' as const),
  ];
  return new Promise<'killed'>((resolve) => {
    store.outcomeOf = async () => {
      for (let turns = random() * LONGEST_WRITE_IN_TURNS; turns > 1; turns--)
        await Promise.resolve();
      if (random() < KILLS_PER_WRITE) await new Promise(() => resolve('killed'));
      return pick(random, outcomes)!;
    };
  });
}

const allIn = async (app: App) => ({ ...collectionsOf(app), ...(await workIn(app)) });

async function restart(run: Run) {
  run.app = await relaunch(run.app);
  await run.model.checkLaunch(run.app);
}

it.each(SEEDS)(
  'keeps every promise through failing writes and kills, with seed %p',
  async (seed) => {
    const random = seededRandom(seed * 7919);
    // One run in three begins with an upgrade, which meets the same failures and kills.
    const store = createPhoneStore(seed % 3 === 0 ? VERSION_1.values : []);
    const model = await Model.of(await launch(createPhoneStore(store.values)));
    let killed = harass(store, random);
    const run: Run = { app: await launch(store), model, random };
    for (let count = 0; count < ACTIONS_A_RUN; count++) {
      if ((await Promise.race([killed, pick(run.random, ACTIONS)!(run)])) === 'killed') {
        await restart(run);
        killed = harass(run.app.store, random);
      }
      model.checkMemory(run.app);
    }
    if (await Promise.race([killed, settle()])) await restart(run);

    await mendAndRetry(run.app);
    model.checkMemory(run.app);
    expect(isFailing(run.app)).toBe(false);
    const inMemory = await allIn(run.app);
    await restart(run);
    expect(await allIn(run.app)).toEqual(inMemory);
  },
);
