import { seededRandom } from '@/dev/sample/random';
import type { WriteOutcome } from '@/test/stand-ins/phone-store';
import {
  isFailing,
  launch,
  mendWrites,
  openOf,
  relaunch,
  savedIds,
  settle,
  workIn,
} from '@/test/unit/support/app';
import { times } from '@/test/unit/support/play';

import { ACTIONS, pick, type Run } from './actions';
import { Model, sheetOf } from './model';

const SEEDS = Array.from({ length: 1000 }, (_, seed) => seed);
const ACTIONS_A_RUN = 150;
const KILLS_PER_WRITE = 0.04;
const LONGEST_WRITE_IN_TURNS = 40;

jest.useFakeTimers();

/** Makes writes slow, fail and land at random. Resolves when one of them meets a kill. */
function harass({ app, random }: Run) {
  const outcomes: WriteOutcome[] = [
    'refused',
    'failsButLands',
    ...times(pick(random, [2, 8, 40])!, 'done' as const),
  ];
  return new Promise<'killed'>((resolve) => {
    app.store.outcomeOf = async () => {
      for (let turns = random() * LONGEST_WRITE_IN_TURNS; turns > 1; turns--)
        await Promise.resolve();
      if (random() < KILLS_PER_WRITE) await new Promise(() => resolve('killed'));
      return pick(random, outcomes)!;
    };
  });
}

/** Whatever the store does, the open session only ever closes by being saved or erased. */
function checkMemory({ app, model }: Run) {
  const open = openOf(app);
  const { current } = model;
  if (current && !open) {
    expect(savedIds(app).includes(current.id) || model.leaving.has(current.playerId)).toBe(true);
    model.open.push(undefined);
  }
  expect(open && sheetOf(open)).toEqual(model.current);
  expect(savedIds(app)).toEqual([...new Set(savedIds(app))]);
}

async function restart(run: Run) {
  run.app = await relaunch(run.app);
  await run.model.checkLaunch(run.app);
}

it.each(SEEDS)(
  'keeps every promise through failing writes and kills, with seed %p',
  async (seed) => {
    const run: Run = { app: await launch(), model: new Model(), random: seededRandom(seed * 7919) };
    let killed = harass(run);
    for (let count = 0; count < ACTIONS_A_RUN; count++) {
      if ((await Promise.race([killed, pick(run.random, ACTIONS)!(run)])) === 'killed') {
        await restart(run);
        killed = harass(run);
      }
      checkMemory(run);
    }
    if (await Promise.race([killed, settle()])) await restart(run);

    mendWrites(run.app);
    await run.app.storage.queue.retry();
    await settle();
    checkMemory(run);
    expect(isFailing(run.app)).toBe(false);
    const inMemory = await workIn(run.app);
    await restart(run);
    expect(await workIn(run.app)).toEqual(inMemory);
  },
);
