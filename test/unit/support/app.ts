import { setImmediate } from 'node:timers/promises';

import type { Point } from '@/rules/table';
import { openServices } from '@/services/services';
import { impactOwnersAmong } from '@/services/storage/keys';
import { createStandInDevice } from '@/test/stand-ins/device';
import { createPhoneStore, type WriteOutcome } from '@/test/stand-ins/phone-store';

import { DEEP, LONG, MIDDLE, planOf } from './play';

/** Lets every write that is not held back finish. Fake timers stand still meanwhile. */
export const settle = () => setImmediate();

export async function launch(
  store = createPhoneStore(),
  parts: Parameters<typeof createStandInDevice>[0] = {},
) {
  const device = createStandInDevice({ store, ...parts });
  const services = await openServices(device);
  await services.sessions.load();
  await settle();
  return { ...services, device, store };
}

export type App = Awaited<ReturnType<typeof launch>>;

/** The next launch, on a copy of the store, so that the first can no longer write to it. */
export async function relaunch({ store, device }: App) {
  await settle();
  return launch(createPhoneStore(store.values), { secrets: device.secrets });
}

/** A launch during which these keys cannot be read. */
export async function relaunchJammed({ store, device }: App, ...keys: string[]) {
  await settle();
  const copy = createPhoneStore(store.values);
  copy.jammed = new Set(keys);
  return launch(copy, { secrets: device.secrets });
}

export function failWrites({ store }: App, keys = /./, outcome: WriteOutcome = 'refused') {
  store.outcomeOf = (key) => (keys.test(key) ? outcome : 'done');
}

export function mendWrites({ store }: App) {
  store.outcomeOf = () => 'done';
}

export const addPupil = (app: App, name: string, className?: string) =>
  app.players.add([{ name, className }])[0]!.id;

export const openOf = (app: App) => app.live.state.getState();
export const savedOf = (app: App) => app.sessions.state.getState();
export const savedIds = (app: App) => savedOf(app).map(({ id }) => id);
export const namesOf = (app: App) => app.players.state.getState().map(({ name }) => name);
export const isFailing = (app: App) => app.storage.queue.failing.getState();
export const storedText = ({ store }: App) => [...store.values].join('\n');
export const idsWithStoredBalls = ({ store }: App) => impactOwnersAmong([...store.values.keys()]);

/** Plays a Rear session and ends it. Gives its id. */
export function playToResults(app: App, playerId: string, taps: Point[] = [DEEP, MIDDLE, LONG]) {
  app.live.start(planOf('rear', { playerId }));
  taps.forEach(app.live.tap);
  app.live.end();
  return openOf(app)!.id;
}

export async function playAndSave(app: App, playerId: string, taps?: Point[]) {
  const id = playToResults(app, playerId, taps);
  expect(await app.live.save()).toBe(true);
  await settle();
  return id;
}

/** The pupils' work as the app would show it. */
export async function workIn(app: App) {
  const open = openOf(app);
  const withBalls = savedOf(app).map(async (session) => ({
    ...session,
    impacts: await app.sessions.loadImpacts(session),
  }));
  return {
    players: app.players.state.getState(),
    saved: await Promise.all(withBalls),
    open: open && {
      id: open.id,
      playerId: open.playerId,
      impacts: open.impacts,
      finished: open.state === 'finished',
    },
  };
}
