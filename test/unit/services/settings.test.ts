import { defaultSetup } from '@/rules/setup';
import { defaultConfig } from '@/rules/zones';
import { setupFor } from '@/services/setups';
import { launch, relaunch } from '@/test/unit/support/app';

it.each([
  ['fr', 'fr'],
  ['de', 'en'],
  [null, 'en'],
])('starts a device set to %p in %p', async (languageCode, language) => {
  const { settings } = await launch(undefined, { languageCode });
  expect(settings.state.getState().language).toBe(language);
});

it("keeps the chosen language over the device's, and invents no thresholds", async () => {
  const app = await launch();
  app.settings.change({ language: 'fr' });
  const { language, thresholds } = (await relaunch(app)).settings.state.getState();
  expect([language, thresholds]).toEqual(['fr', {}]);
});

it("keeps each scorer's latest zones", async () => {
  const app = await launch();
  app.zones.save({ ...defaultConfig('rear'), rearDepthPct: 40 });
  app.zones.save(defaultConfig('side'));
  app.zones.save({ ...defaultConfig('rear'), rearDepthPct: 15 });
  expect((await relaunch(app)).zones.state.getState()).toMatchObject([
    { scorerType: 'rear', rearDepthPct: 15 },
    { scorerType: 'side' },
  ]);
});

it("remembers each scorer's setup and class apart", async () => {
  const app = await launch();
  const setup = { mode: 'ratio', layers: [] } as const;
  app.setups.remember('rear', { setup });
  app.setups.remember('rear', { className: '4B' });
  const all = (await relaunch(app)).setups.state.getState();
  expect(setupFor('rear', all)).toEqual({ id: 'rear', setup, className: '4B' });
  expect(setupFor('side', all)).toEqual({ id: 'side', setup: defaultSetup('side') });
});
