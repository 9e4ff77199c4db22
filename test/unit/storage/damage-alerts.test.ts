import { defaultSetup } from '@/rules/setup';
import { defaultConfig } from '@/rules/zones';
import {
  addPupil,
  damageOf,
  relaunch,
  relaunchJammed,
  settingsOf,
  type App,
} from '@/test/unit/support/app';

import { VERSION_2 } from './frozen';

const PLAYERS = 'rebond:players:0';

const launchDamaged = (key: string) => VERSION_2.launch(VERSION_2.storeWith([key, '{']));

it.each<[string, (app: App) => unknown]>([
  ['zones', (app) => app.classes.saveZones('4B', defaultConfig('side'), 'thisClass')],
  ['setups', (app) => app.classes.saveSetup('4B', 'side', defaultSetup('side'))],
  ['classes', (app) => app.classes.saveTable('4B', ['zoe', 'mei'])],
  ['settings', (app) => app.settings.change({ soundOn: false })],
  ['pin', (app) => app.pin.choose('2468')],
])('a damaged value of %s counts as replaced only once it is set anew', async (name, setAnew) => {
  const app = await relaunch(await launchDamaged(`rebond:${name}:0`));
  expect(damageOf(app)).toMatchObject([{ replaced: false }]);
  await setAnew(app);
  expect(damageOf(await relaunch(app))).toMatchObject([{ replaced: true }]);
});

it('new players do not replace the ones that were lost', async () => {
  const app = await launchDamaged(PLAYERS);
  addPupil(app, 'Nour');
  expect(damageOf(await relaunch(app))).toMatchObject([{ replaced: false }]);
});

it.each([PLAYERS, 'rebond:sessions:0'])(
  'the alert for %s stays dismissed only as long as the damage lasts',
  async (key) => {
    const app = await VERSION_2.launch(VERSION_2.storeJammed(key));
    app.settings.change({ damageSeen: [key] });
    expect(settingsOf(await relaunchJammed(app, key)).damageSeen).toEqual([key]);
    expect(settingsOf(await relaunch(app)).damageSeen).toEqual([]);
  },
);
