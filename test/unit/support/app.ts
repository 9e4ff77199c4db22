import { setImmediate } from 'node:timers/promises';

import { pupilOpponent, scoredSides } from '@/rules/lineup';
import type { ScorerType } from '@/rules/scorers';
import { openServices } from '@/services/services';
import { indexKeys } from '@/services/storage/keys';
import { createStandInDevice } from '@/test/stand-ins/device';
import { createPhoneStore, type PhoneStore, type WriteOutcome } from '@/test/stand-ins/phone-store';

import { byOpponent, DEEP, LONG, MIDDLE, planOf, type Changes, type Move } from './play';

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

/** A launch during which these keys cannot be read. */
export async function relaunchJammed({ store, device }: App, ...keys: string[]) {
  await settle();
  const copy = createPhoneStore(store.values);
  copy.jammed = new Set(keys);
  return launch(copy, { secrets: device.secrets, feedbackSender: device.feedbackSender });
}

/** The next launch, on a copy of the store, so that the first can no longer write to it. */
export const relaunch = (app: App) => relaunchJammed(app);

export function failWrites({ store }: App, keys = /./, outcome: WriteOutcome = 'refused') {
  store.outcomeOf = (key) => (keys.test(key) ? outcome : 'done');
}

export function mendWrites({ store }: App) {
  store.outcomeOf = () => 'done';
}

export async function mendAndRetry(app: App) {
  mendWrites(app);
  await app.storage.queue.retry();
  await settle();
}

/** What a kill would leave before the first write of `act`, and after each one. */
export async function storesDuring(store: PhoneStore, act: () => unknown) {
  await settle();
  const stores: PhoneStore[] = [];
  const { outcomeOf } = store;
  store.outcomeOf = (key) => {
    stores.push(createPhoneStore(store.values));
    return outcomeOf(key);
  };
  await act();
  await settle();
  return [...stores, createPhoneStore(store.values)];
}

export const addPupil = (app: App, name: string, className?: string) =>
  app.players.add([{ name, className }])[0]!.id;

export const openOf = (app: App) => app.live.state.getState();
export const openIds = (app: App) => openOf(app)?.sides.map(({ sessionId }) => sessionId) ?? [];
export const savedOf = (app: App) => app.sessions.state.getState();
export const savedIds = (app: App) => savedOf(app).map(({ id }) => id);
export const namesOf = (app: App) => app.players.state.getState().map(({ name }) => name);
export const settingsOf = (app: App) => app.settings.state.getState();
export const damageOf = (app: App) => app.storage.damage.getState();
export const failureOf = (app: App) => app.storage.queue.failure.getState();
export const isFailing = (app: App) => failureOf(app) !== undefined;
export const storedText = ({ store }: Pick<App, 'store'>) => [...store.values].join('\n');
export const idsWithStoredBalls = ({ store }: App) =>
  indexKeys([...store.values.keys()]).impactOwners();

export function startBout(app: App, scorer: ScorerType, playerId: string, changes: Changes = {}) {
  const { opponent, observerId, bothScored = false } = changes;
  const lineups = scoredSides({ playerId, opponent, observerId }, bothScored);
  app.live.start(planOf(scorer, changes), lineups);
}

export function play(app: App, ...moves: Move[]) {
  for (const move of moves) {
    const recorder = app.live.recorder();
    if (move === 'undo') recorder.undo();
    else if (typeof move === 'string') recorder.press(move);
    else recorder.tap(move, move.hitter ?? 0);
  }
}

interface Played extends Changes {
  moves?: Move[];
}

/** Both are scored. The first player makes 4 with two balls, and this one 3 with one. */
export const against = (opponentId: string): Played => ({
  opponent: pupilOpponent(opponentId),
  bothScored: true,
  moves: [DEEP, byOpponent(DEEP), MIDDLE],
});

/** Plays a Rear bout and ends it. Gives the id of the first player's session. */
export function playToResults(app: App, playerId: string, played: Played = {}) {
  const { moves = [DEEP, MIDDLE, LONG], ...changes } = played;
  startBout(app, 'rear', playerId, changes);
  play(app, ...moves);
  app.live.end();
  return openOf(app)!.sides[0]!.sessionId;
}

export async function playAndSave(app: App, playerId: string, played?: Played) {
  const id = playToResults(app, playerId, played);
  expect(await app.live.save()).toBe(true);
  await settle();
  return id;
}

/** The pupils' work as the app would show it. Rejects if a session has lost its balls. */
export async function workIn(app: App) {
  const open = openOf(app);
  const withBalls = savedOf(app).map(async (session) => {
    const impacts = await app.sessions.loadImpacts(session);
    if (!impacts) throw new Error(`Session ${session.id} has lost its balls`);
    return { ...session, impacts };
  });
  return {
    players: app.players.state.getState(),
    saved: await Promise.all(withBalls),
    open: open && { sides: open.sides, balls: open.balls, finished: open.state === 'finished' },
  };
}

/** All that is in memory, by the name of the collection that stores it. */
export function collectionsOf(app: App) {
  const defaults = Object.values(app.classes.defaults.getState());
  return {
    players: app.players.state.getState(),
    classes: app.classes.state.getState(),
    zones: defaults.map(({ zones }) => zones),
    setups: defaults.map(({ setup }) => setup),
    settings: settingsOf(app),
    pin: app.pin.state.getState(),
    feedback: app.feedback.state.getState(),
    open: openOf(app),
    sessions: savedOf(app),
  };
}
