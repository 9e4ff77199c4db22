import { SCORER_TYPES } from '@/rules/scorers';
import { defaultSetup } from '@/rules/setup';
import {
  addPupil,
  namesOf,
  openIds,
  playAndSave,
  playToResults,
  relaunch,
  savedIds,
  settingsOf,
  startBout,
  workIn,
  type App,
} from '@/test/unit/support/app';

import { VERSION_2 } from './frozen';

// A value cannot be read at one launch, the app is used, and at the next launch it can.

const launchJammed = (...keys: string[]) => VERSION_2.launch(VERSION_2.storeJammed(...keys));
const drillsOf = ({ classes }: App) =>
  ['4B', '5C'].flatMap((name) => SCORER_TYPES.map((scorer) => classes.drillOf(name, scorer)));

let undamaged: App;

beforeAll(async () => {
  undamaged = await VERSION_2.launch();
});

it('joins players and sessions with those stored meanwhile, in the order of play', async () => {
  const app = await launchJammed('rebond:players:0', 'rebond:sessions:0');
  app.live.discard();
  const id = await playAndSave(app, addPupil(app, 'Nour'));
  const next = await relaunch(app);
  expect(namesOf(next)).toEqual([...namesOf(undamaged), 'Nour']);
  expect((await workIn(next)).saved.map(({ id }) => id)).toEqual([...savedIds(undamaged), id]);
});

it('stores the joined parts as one', async () => {
  const app = await launchJammed('rebond:players:0');
  addPupil(app, 'Nour');
  const next = await relaunch(app);
  expect([...next.store.values.keys()].filter((key) => /players/.test(key))).toHaveLength(1);
  expect(namesOf(await relaunch(next))).toEqual(namesOf(next));
});

it('makes an open bout wait its turn', async () => {
  const app = await launchJammed('rebond:open:0');
  const id = playToResults(app, 'zoe');
  const next = await relaunch(app);
  expect(openIds(next)).toEqual([id]);
  await next.live.save();
  expect(openIds(await relaunch(next))).toEqual(['open-a', 'open-b']);
});

it('keeps every setting but the one changed meanwhile', async () => {
  const app = await launchJammed('rebond:settings:0');
  app.settings.change({ tableTurns: 1 });
  expect(settingsOf(await relaunch(app))).toEqual({ ...settingsOf(undamaged), tableTurns: 1 });
});

it.each(['classes', 'zones', 'setups'])(
  "gives the teacher's %s back to a class that played with the defaults meanwhile",
  async (name) => {
    const app = await launchJammed(`rebond:${name}:0`);
    const newcomer = addPupil(app, 'Nour', '5C');
    for (const scorer of SCORER_TYPES) {
      for (const playerId of ['zoe', newcomer]) {
        app.live.discard();
        startBout(app, scorer, playerId);
        app.live.end();
      }
    }
    expect(drillsOf(await relaunch(app))).toEqual(drillsOf(undamaged));
  },
);

it('adds what was set for a class meanwhile to what it had', async () => {
  const app = await launchJammed('rebond:classes:0');
  const setup = { ...defaultSetup('rear'), durationSec: 90 };
  app.classes.saveSetup('4B', 'rear', setup);
  const { classes } = await relaunch(app);
  expect(classes.drillOf('4B', 'rear')).toEqual({
    ...undamaged.classes.drillOf('4B', 'rear'),
    setup,
  });
  expect(classes.state.getState()).toMatchObject([{ table: ['zoe', 'mei', 'amir'] }]);
});
