import { NO_CLASS } from '@/rules/class-names';
import { resolveDrill } from '@/rules/classes';
import { defaultSetup } from '@/rules/setup';
import { defaultConfig } from '@/rules/zones';
import {
  addPupil,
  launch,
  playAndSave,
  relaunch,
  storesDuring,
  type App,
} from '@/test/unit/support/app';

const CLASSES = ['3A', '4B', '5C', NO_CLASS];
const LOW = [10, 20, 30] as const;
const HIGH = [40, 60, 80] as const;

let app: App;

const depth = (rearDepthPct: number) => ({ ...defaultConfig('rear'), rearDepthPct });
const duration = (durationSec: number) => ({ ...defaultSetup('rear'), durationSec });

// Each gives a figure of the Rear scorer for each of `CLASSES`, as the next launch finds it.
const drills = async (from = app) => {
  const { classes } = await relaunch(from);
  return CLASSES.map((name) => classes.drillOf(name, 'rear'));
};
const depths = async (from = app) => (await drills(from)).map(({ zones }) => zones.rearDepthPct);
const durations = async () => (await drills()).map(({ setup }) => setup.durationSec);
const thresholds = async () => (await drills()).map((drill) => drill.thresholds);

function changeDefaults() {
  app.classes.saveZones(NO_CLASS, depth(50), 'thisClass');
  app.classes.saveSetup(NO_CLASS, 'rear', duration(600));
}

beforeEach(async () => {
  app = await launch();
});

describe("a class follows the scorer's defaults", () => {
  it('until it first plays that scorer', async () => {
    await playAndSave(app, addPupil(app, 'Zoé', '4B'));
    app.classes.adoptDrill('5C', 'side');
    changeDefaults();
    expect(await depths()).toEqual([50, 30, 50, 50]);
    expect(await durations()).toEqual([600, 240, 600, 600]);
  });

  it('until its zones or its setup are first set, and then keeps both', async () => {
    app.classes.saveZones('3A', depth(15), 'thisClass');
    app.classes.saveSetup('4B', 'rear', duration(120));
    changeDefaults();
    expect(await depths()).toEqual([15, 30, 50, 50]);
    expect(await durations()).toEqual([240, 120, 600, 600]);
  });

  it('for ever, if it is the players with no class', async () => {
    await playAndSave(app, addPupil(app, 'Zoé'));
    changeDefaults();
    expect(await depths()).toEqual([50, 50, 50, 50]);
  });
});

it('does not keep a setup that was changed for one session', async () => {
  const limit = { kind: 'time', durationSec: 60 } as const;
  await playAndSave(app, addPupil(app, 'Zoé', '4B'), { limit });
  expect(await durations()).toEqual([240, 240, 240, 240]);
});

it.each(['4B', NO_CLASS])(
  "keeps each scorer's latest zones and setup apart for %p",
  async (name) => {
    app.classes.saveZones(name, depth(40), 'allClasses');
    app.classes.saveZones(name, { ...defaultConfig('side'), sideWidthPct: 35 }, 'allClasses');
    app.classes.saveZones(name, depth(15), 'allClasses');
    app.classes.saveSetup(name, 'rear', duration(90));
    const { drillOf } = (await relaunch(app)).classes;
    expect(drillOf(name, 'rear')).toMatchObject({ zones: depth(15), setup: duration(90) });
    expect(drillOf(name, 'side')).toMatchObject({
      zones: { sideWidthPct: 35 },
      setup: defaultSetup('side'),
    });
    expect(drillOf(name, 'smash')).toEqual(resolveDrill('smash'));
  },
);

describe('zones saved while another class has its own', () => {
  beforeEach(() => {
    app.classes.saveZones('3A', depth(15), 'thisClass');
    app.classes.saveSetup('3A', 'rear', duration(120));
  });

  it('for this class change it alone', async () => {
    app.classes.saveZones('4B', depth(40), 'thisClass');
    expect(await depths()).toEqual([15, 40, 30, 30]);
  });

  it('for all classes change every class and the default, but no setup', async () => {
    app.classes.saveZones('4B', depth(40), 'allClasses');
    expect(await depths()).toEqual([40, 40, 40, 40]);
    expect(await durations()).toEqual([120, 240, 240, 240]);
  });

  it('leave each class its old zones or the new ones after a kill at any write', async () => {
    const before = await depths();
    const save = () => app.classes.saveZones('4B', depth(40), 'allClasses');
    for (const store of await storesDuring(app.store, save)) {
      const found = await depths(await launch(store));
      found.forEach((one, place) => expect([before[place], 40]).toContain(one));
    }
  });
});

describe('thresholds', () => {
  it('serve, if they are the first, every class that has not set its own', async () => {
    await playAndSave(app, addPupil(app, 'Zoé', '5C'));
    app.classes.saveThresholds('4B', 'rear', LOW);
    app.classes.saveThresholds('3A', 'rear', HIGH);
    expect(await thresholds()).toEqual([HIGH, LOW, LOW, LOW]);
    expect(app.classes.drillOf('4B', 'side').thresholds).toBeUndefined();
  });

  it('change later for that class alone', async () => {
    app.classes.saveThresholds('4B', 'rear', LOW);
    app.classes.saveThresholds('4B', 'rear', HIGH);
    expect(await thresholds()).toEqual([LOW, HIGH, LOW, LOW]);
  });

  it('stay off for a class that switched them off before any were set', async () => {
    app.classes.saveThresholds('3A', 'rear', null);
    app.classes.saveThresholds('4B', 'rear', LOW);
    expect(await thresholds()).toEqual([undefined, LOW, LOW, LOW]);
  });

  it('stay off by default when a class changes its own', async () => {
    app.classes.saveThresholds('4B', 'rear', LOW);
    app.classes.saveThresholds(NO_CLASS, 'rear', null);
    app.classes.saveThresholds('4B', 'rear', HIGH);
    expect(await thresholds()).toEqual([undefined, HIGH, undefined, undefined]);
  });
});

it('remembers a table for each class, which sets nothing else', async () => {
  app.classes.saveTable('4B', ['zoe', 'mei']);
  app.classes.saveTable(NO_CLASS, ['hugo', 'nour']);
  changeDefaults();
  expect((await relaunch(app)).classes.state.getState()).toMatchObject([
    { id: '4B', table: ['zoe', 'mei'] },
    { id: NO_CLASS, table: ['hugo', 'nour'] },
  ]);
  expect(await depths()).toEqual([50, 50, 50, 50]);
});
