import { NO_CLASS } from '@/rules/class-names';
import { SCORER_TYPES } from '@/rules/scorers';
import { launch, relaunch, settingsOf, settle } from '@/test/unit/support/app';

it.each([
  ['fr', 'fr'],
  ['de', 'en'],
  [null, 'en'],
])('starts a device set to %p in %p', async (languageCode, language) => {
  expect(settingsOf(await launch(undefined, { languageCode })).language).toBe(language);
});

it("follows the device's language until one is chosen", async () => {
  const app = await launch();
  app.settings.change({ soundOn: false });
  await settle();
  const next = await launch(app.store, { languageCode: 'fr' });
  expect(settingsOf(next)).toMatchObject({ language: 'fr', soundOn: false });
});

it("keeps the chosen language over the device's, and invents no thresholds", async () => {
  const app = await launch();
  app.settings.change({ language: 'fr' });
  const next = await relaunch(app);
  expect(settingsOf(next).language).toBe('fr');
  expect(
    SCORER_TYPES.filter((scorer) => next.classes.drillOf(NO_CLASS, scorer).thresholds),
  ).toEqual([]);
});
