import {
  addPupil,
  failWrites,
  idsWithStoredBalls,
  launch,
  mendWrites,
  namesOf,
  openOf,
  playAndSave,
  playToResults,
  relaunch,
  relaunchJammed,
  savedIds,
  savedOf,
  storedText,
  workIn,
  type App,
} from '@/test/unit/support/app';
import { planOf } from '@/test/unit/support/play';

const CLASS_3A = { of: 'class', className: '3A' } as const;
const EVERYTHING = { of: 'everything' } as const;

let app: App;
let zoe: string;
let hugo: string;
let zoesSession: string;
let tracesOf3A: RegExp;

beforeEach(async () => {
  app = await launch();
  zoe = addPupil(app, 'Zoé', '4B');
  hugo = addPupil(app, 'Hugo', '3A');
  const mei = addPupil(app, 'Mei', '3A');
  const sessions = [await playAndSave(app, hugo), await playAndSave(app, mei)];
  zoesSession = await playAndSave(app, zoe);
  app.players.markDeleted(mei);
  app.setups.remember('rear', { className: '3A' });
  app.settings.change({ soundOn: false });
  tracesOf3A = new RegExp(['Hugo', 'Mei', '3A', hugo, mei, ...sessions].join('|'));
});

it('renames a class for its pupils, deleted ones too, and for Setup', async () => {
  app.schoolYear.renameClass('3A', '2A');
  const { players, setups } = await relaunch(app);
  expect(players.state.getState().map(({ className }) => className)).toEqual(['4B', '2A', '2A']);
  expect(setups.state.getState()).toMatchObject([{ className: '2A' }]);
});

it('counts what an erasure would take, the open session included', () => {
  playToResults(app, hugo);
  const { extentOf } = app.schoolYear;
  expect(extentOf({ of: 'player', playerId: zoe })).toEqual({ players: 1, sessions: 1 });
  expect(extentOf(CLASS_3A)).toEqual({ players: 2, sessions: 3 });
  expect(extentOf(EVERYTHING)).toEqual({ players: 3, sessions: 4 });
});

it('erases one player and no classmate', async () => {
  await app.schoolYear.erase({ of: 'player', playerId: hugo });
  expect(storedText(app)).not.toContain(hugo);
  expect(namesOf(app)).toEqual(['Zoé', 'Mei']);
  expect(idsWithStoredBalls(app)).toHaveLength(2);
});

describe('erasing a class', () => {
  it('leaves no trace of it under any key', async () => {
    playToResults(app, hugo);
    expect(await app.schoolYear.erase(CLASS_3A)).toBe(true);
    expect(storedText(app)).not.toMatch(tracesOf3A);
    expect(openOf(app)).toBeUndefined();
  });

  it("keeps the other classes' work", async () => {
    const id = playToResults(app, zoe);
    await app.schoolYear.erase(CLASS_3A);
    expect(await workIn(await relaunch(app))).toMatchObject({
      players: [{ id: zoe }],
      saved: [{ id: zoesSession }],
      open: { id },
    });
  });

  it.each([/sessions/, /impacts/, /players/, /setups/])(
    'is finished by Retry after a failed write of %p',
    async (keys) => {
      failWrites(app, keys);
      expect(await app.schoolYear.erase(CLASS_3A)).toBe(false);
      mendWrites(app);
      await app.storage.queue.retry();
      expect(storedText(app)).not.toMatch(tracesOf3A);
      expect(savedIds(app)).toEqual([zoesSession]);
    },
  );

  it('spares, on Retry, a pupil who has played since', async () => {
    failWrites(app, /sessions/);
    await app.schoolYear.erase(CLASS_3A);
    mendWrites(app);
    const later = await playAndSave(app, hugo);
    await app.storage.queue.retry();
    expect(namesOf(app)).toEqual(['Zoé', 'Hugo']);
    expect(savedIds(app)).toContain(later);
  });

  it.each([
    ['LEFÈVRE Inès', undefined],
    ['ines lefevre', undefined],
    ['Inès L.', undefined],
    ['Hugo', undefined],
    ['Zoé', 'Zoé'],
    ['The robot', 'The robot'],
  ])('leaves the opponent %p of another class’s sessions as %p', async (opponentLabel, left) => {
    addPupil(app, 'LEFÈVRE Inès', '3A');
    addPupil(app, 'ROY Zoé', '3A');
    const plan = planOf('rear', { playerId: zoe, opponentLabel });
    app.live.start(plan);
    app.live.end();
    const { id } = openOf(app)!;
    await app.live.save();
    app.live.start(plan);
    app.live.pause();

    await app.schoolYear.erase(CLASS_3A);
    const next = await relaunch(app);
    expect(savedOf(next).find((session) => session.id === id)!.opponentLabel).toBe(left);
    expect(openOf(next)!.opponentLabel).toBe(left);
  });

  it('drops a failed move to one of its pupils', async () => {
    failWrites(app, /sessions/);
    await app.sessions.move(zoesSession, hugo);
    mendWrites(app);
    await app.schoolYear.erase(CLASS_3A);
    expect(storedText(app)).not.toMatch(tracesOf3A);
    expect((await workIn(app)).saved).toMatchObject([{ playerId: zoe }]);
  });

  it('is not done while the stored open session still names one of its pupils', async () => {
    playToResults(app, hugo);
    const next = await relaunch(app);
    failWrites(next, /open/);
    next.live.reassign(zoe);
    expect(await next.schoolYear.erase(CLASS_3A)).toBe(false);
  });

  it('takes an open session that waits behind a later one', async () => {
    playToResults(app, hugo);
    const jammed = await relaunchJammed(app, 'rebond:open:0');
    const id = playToResults(jammed, zoe);
    const next = await relaunch(jammed);
    await next.schoolYear.erase(CLASS_3A);
    expect(storedText(next)).not.toMatch(tracesOf3A);
    expect(openOf(await relaunch(next))?.id).toBe(id);
  });
});

describe('erasing everything', () => {
  it.each(['nothing', 'rebond:players:0', 'rebond:sessions:0', 'rebond:open:0', 'rebond:setups:0'])(
    'leaves no pupil and no ball in a full store where %s is unreadable',
    async (key) => {
      playToResults(app, hugo);
      const next = await relaunchJammed(app, key);
      next.store.capacityBytes = next.store.usedBytes;
      expect(await next.schoolYear.erase(EVERYTHING)).toBe(true);
      expect(storedText(next)).not.toMatch(tracesOf3A);
      expect(storedText(next)).not.toContain(zoe);
      expect(idsWithStoredBalls(next)).toEqual([]);
      expect(next.storage.unreadable.getState()).toEqual([]);
    },
  );

  it('keeps the settings and the PIN, even when they are unreadable', async () => {
    await app.pin.choose('2468');
    const jammed = await relaunchJammed(app, 'rebond:settings:0', 'rebond:pin:0');
    await jammed.schoolYear.erase(EVERYTHING);
    const { settings, pin } = await relaunch(jammed);
    expect(settings.state.getState().soundOn).toBe(false);
    expect(pin.state.getState().isSet).toBe(true);
  });
});
