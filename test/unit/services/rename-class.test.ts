import { classOf, NO_CLASS } from '@/rules/class-names';
import { classNamed } from '@/rules/classes';
import { defaultConfig } from '@/rules/zones';
import {
  addPupil,
  failWrites,
  launch,
  mendAndRetry,
  relaunch,
  settingsOf,
  settle,
  storedText,
  storesDuring,
  type App,
} from '@/test/unit/support/app';

let app: App;
let zoe: string;
let hugo: string;
let mei: string;

/** The class that a pupil is in, and what comes with it. */
function classAround({ players, classes }: App, playerId: string) {
  const name = classOf(players.find(playerId)!);
  const { zones, thresholds } = classes.drillOf(name, 'rear');
  const { table } = classNamed(classes.state.getState(), name);
  return { name, depth: zones.rearDepthPct, thresholds, table };
}

function setUpClass(name: string, rearDepthPct: number, table: string[]) {
  app.classes.saveZones(name, { ...defaultConfig('rear'), rearDepthPct }, 'thisClass');
  app.classes.saveThresholds(name, 'rear', [rearDepthPct, 60, 80]);
  app.classes.saveTable(name, table);
}

beforeEach(async () => {
  app = await launch();
  zoe = addPupil(app, 'Zoé', '4B');
  setUpClass('4B', 40, [zoe, addPupil(app, 'Amir', '4B')]);
  hugo = addPupil(app, 'Hugo', '3A');
  mei = addPupil(app, 'Mei', '3A');
  setUpClass('3A', 15, [hugo, mei]);
  app.players.markDeleted(mei);
  await settle();
});

it('carries the pupils, deleted ones too, the settings, the table and the view', async () => {
  const renamed = { ...classAround(app, hugo), name: '2A' };
  await app.renameClass('3A', '2A');
  const next = await relaunch(app);
  expect([classAround(next, hugo), classAround(next, mei)]).toEqual([renamed, renamed]);
  expect([classAround(next, zoe).name, settingsOf(next).classInView]).toEqual(['4B', '2A']);
  expect(storedText(next)).not.toContain('3A');
});

it('changes nothing when the name stays the same', async () => {
  const before = classAround(app, hugo);
  await app.renameClass('3A', '3A');
  expect(classAround(await relaunch(app), hugo)).toEqual(before);
});

it("keeps the receiving class's settings and table in a merge", async () => {
  const receiving = classAround(app, zoe);
  await app.renameClass('3A', '4B');
  const next = await relaunch(app);
  expect([classAround(next, hugo), classAround(next, zoe)]).toEqual([receiving, receiving]);
  expect(storedText(next)).not.toContain('3A');
});

it('brings its table to a receiving class that has none', async () => {
  app.classes.saveTable('4B', []);
  await app.renameClass('3A', '4B');
  expect(classAround(app, zoe)).toMatchObject({ depth: 40, table: [hugo, mei] });
});

it('does not merge with a name that has settings but no pupil left', async () => {
  setUpClass('2A', 50, []);
  await app.renameClass('3A', '2A');
  expect(classAround(app, hugo).depth).toBe(15);
});

it('puts the players with no class in one, with their table', async () => {
  const table = [addPupil(app, 'Nour'), addPupil(app, 'Léa')];
  app.classes.saveTable(NO_CLASS, table);
  await app.renameClass(NO_CLASS, '5C');
  const next = await relaunch(app);
  for (const pupil of table)
    expect(classAround(next, pupil)).toMatchObject({ name: '5C', depth: 30, table });
});

describe.each([
  { change: 'a renaming', to: '2A' },
  { change: 'a merge', to: '4B' },
])('$change', ({ to }) => {
  it.each([/nothing/, /classes/, /players/, /settings/])(
    'is whole or undone after a kill at any write, with %p refused',
    async (keys) => {
      const before = classAround(app, hugo);
      failWrites(app, keys);
      for (const store of await storesDuring(app.store, () => app.renameClass('3A', to)))
        expect([before, classAround(app, hugo)]).toContainEqual(
          classAround(await launch(store), hugo),
        );
    },
  );

  it.each([/classes/, /players/, /settings/])(
    'is finished by Retry after a failed write of %p',
    async (keys) => {
      failWrites(app, keys);
      await app.renameClass('3A', to);
      await mendAndRetry(app);
      expect(storedText(app)).not.toContain('3A');
    },
  );
});
