import {
  addPupil,
  damageOf,
  idsWithStoredBalls,
  namesOf,
  playAndSave,
  relaunch,
  savedIds,
  settingsOf,
  storedText,
} from '@/test/unit/support/app';

import { VERSION_1, VERSION_2 } from './frozen';

const PAGE = 'rebond:sessions:0';
const PLAYERS = 'rebond:players:0';

/** Launches with the first match of `good` under the key replaced. */
const launchSpoilt = (device: typeof VERSION_1, key: string, good: string, bad: string) =>
  device.launch(device.storeWith([key, device.values.get(key)!.replace(good, bad)]));

describe.each([
  { format: 1, device: VERSION_1 },
  { format: 2, device: VERSION_2 },
])('in format $format', ({ device }) => {
  describe.each([
    { record: 'row', key: PAGE, good: 'T08:10:00.000Z"', bad: 'T, garbled"', listed: savedIds },
    { record: 'player', key: PLAYERS, good: 'false', bad: '"garbled"', listed: namesOf },
  ])('one bad $record', ({ key, good, bad, listed }) => {
    const launch = () => launchSpoilt(device, key, good, bad);

    it('is reported, and hides no other', async () => {
      const app = await launch();
      expect(damageOf(app)).toMatchObject([{ key, extent: 'records', replaced: false }]);
      expect(listed(app)).toEqual(listed(await device.launch()).slice(1));
    });

    it('is kept through later writes, and no ball is removed', async () => {
      const app = await launch();
      app.live.discard();
      const id = await playAndSave(app, addPupil(app, 'Nour'));
      const next = await relaunch(app);
      expect(next.store.values.get(key)).toContain('garbled');
      expect(damageOf(next)).toEqual(damageOf(app));
      expect(listed(next)).toEqual(listed(app));
      expect(idsWithStoredBalls(next)).toEqual([...savedIds(await device.launch()), id]);
    });

    it('goes when everything is erased', async () => {
      const app = await launch();
      await app.erasure.erase({ of: 'everything' });
      expect(storedText(app)).not.toMatch(/garbled|Zoé|zoe|4B|impacts/);
      expect([damageOf(app), damageOf(await relaunch(app))]).toEqual([[], []]);
    });
  });
});

it('loses only the sessions that share a bad set of conditions', async () => {
  const app = await launchSpoilt(VERSION_2, PAGE, '"durationSec":60', '"durationSec":0');
  expect(savedIds(app)).toEqual(['series', 'stopped']);
});

it('loses only one setting to a bad one, and reports it until it is set anew', async () => {
  const app = await launchSpoilt(VERSION_2, 'rebond:settings:0', '"fr"', '"garbled"');
  expect(settingsOf(app)).toEqual({ ...settingsOf(await VERSION_2.launch()), language: 'en' });
  expect(damageOf(await relaunch(app))).toHaveLength(1);
  app.settings.change({ language: 'fr' });
  expect(damageOf(await relaunch(app))).toEqual([]);
});
