import { sessionCodec } from '@/services/storage/codecs/sessions';
import {
  addPupil,
  against,
  failureOf,
  failWrites,
  idsWithStoredBalls,
  isFailing,
  launch,
  mendAndRetry,
  mendWrites,
  namesOf,
  openIds,
  playAndSave,
  playToResults,
  relaunch,
  relaunchJammed,
  savedIds,
  savedOf,
  settle,
  storedText,
  workIn,
  type App,
} from '@/test/unit/support/app';

let app: App;
let zoe: string;

beforeEach(async () => {
  app = await launch();
  zoe = addPupil(app, 'Zoé', '4B');
  await settle();
});

describe('a refused write', () => {
  it('keeps the change in memory and the error in view until Retry stores it', async () => {
    failWrites(app, /players/);
    addPupil(app, 'Hugo');
    app.settings.change({ soundOn: false });
    await app.storage.queue.retry();
    expect(namesOf(app)).toEqual(['Zoé', 'Hugo']);
    expect(isFailing(app)).toBe(true);

    await mendAndRetry(app);
    expect(isFailing(app)).toBe(false);
    expect(namesOf(await relaunch(app))).toEqual(['Zoé', 'Hugo']);
  });

  it.each([/players/, /impacts/, /sessions/])(
    'of %p leaves a session unsaved until Retry',
    async (keys) => {
      failWrites(app, keys);
      const id = playToResults(app, addPupil(app, 'Hugo'));
      expect(await app.live.save()).toBe(false);
      expect([openIds(app), savedIds(app)]).toEqual([[id], []]);

      await mendAndRetry(app);
      expect(await workIn(await relaunch(app))).toMatchObject({ saved: [{ id }], open: undefined });
    },
  );

  it('leaves a saved session as it was, listed and with its balls', async () => {
    const id = await playAndSave(app, zoe);
    const hugo = addPupil(app, 'Hugo');
    const before = await workIn(app);
    failWrites(app, /sessions/);
    expect(await app.sessions.move(id, hugo)).toBe(false);
    expect(await app.sessions.remove(id)).toBe(false);
    expect(await workIn(app)).toEqual(before);
  });

  it("of the second player's balls saves neither player until Retry", async () => {
    playToResults(app, zoe, against(addPupil(app, 'Hugo')));
    const pair = openIds(app);
    failWrites(app, new RegExp(pair[1]!));
    expect(await app.live.save()).toBe(false);
    expect([savedIds(app), idsWithStoredBalls(await relaunch(app))]).toEqual([[], []]);

    await mendAndRetry(app);
    expect((await workIn(await relaunch(app))).saved.map(({ id }) => id)).toEqual(pair);
  });

  it('of a deletion is finished by Retry', async () => {
    const id = await playAndSave(app, zoe);
    failWrites(app);
    await app.sessions.remove(id);
    await mendAndRetry(app);
    expect([savedIds(app), isFailing(app)]).toEqual([[], false]);
    expect(storedText(app)).not.toContain(id);
  });
});

describe('the cause of a failed Save', () => {
  const bug = new TypeError('undefined is not a function');
  let id: string;

  beforeEach(async () => {
    id = playToResults(app, zoe);
    await settle();
  });

  it('is the store when it refuses, with its own error logged', async () => {
    app.store.capacityBytes = app.store.usedBytes;
    await app.live.save();
    expect(failureOf(app)).toEqual({ kind: 'store' });
    expect(app.device.logged).toMatchObject([{ cause: { cause: new Error('The store is full') } }]);
  });

  it('is a bug when the code throws, which is logged and loses nothing', async () => {
    jest.spyOn(sessionCodec, 'encode').mockImplementationOnce(() => {
      throw bug;
    });
    expect(await app.live.save()).toBe(false);
    expect(failureOf(app)).toEqual({ kind: 'bug', error: bug });
    expect(app.device.logged).toMatchObject([{ cause: bug }]);
    expect(openIds(await relaunch(app))).toEqual([id]);
  });
});

describe('a Save that fails although its page lands', () => {
  it('is taken back, so that the player can still be changed', async () => {
    const id = playToResults(app, zoe);
    failWrites(app, /sessions/, 'failsButLands');
    expect(await app.live.save()).toBe(false);
    const playerId = addPupil(app, 'Hugo');
    app.live.reassign(0, playerId);
    expect(await workIn(await relaunch(app))).toMatchObject({
      saved: [],
      open: { sides: [{ sessionId: id, playerId }] },
    });
  });

  describe('and cannot be taken back', () => {
    let id: string;

    beforeEach(async () => {
      id = playToResults(app, zoe);
      app.store.outcomeOf = (key) => {
        if (!key.includes('sessions')) return 'done';
        failWrites(app);
        return 'failsButLands';
      };
      await app.live.save();
      mendWrites(app);
    });

    it('is saved once by a second Save', async () => {
      await app.live.save();
      expect(savedIds(app)).toEqual([id]);
      expect(await workIn(await relaunch(app))).toEqual(await workIn(app));
    });

    it('keeps its balls when it fails again while that page is unreadable', async () => {
      const jammed = await relaunchJammed(app, 'rebond:sessions:0');
      failWrites(jammed, /impacts/, 'failsButLands');
      expect(await jammed.live.save()).toBe(false);
      const { saved } = await workIn(await relaunch(jammed));
      expect(saved[0]?.impacts).toHaveLength(3);
    });

    it('keeps its balls for as long as its page cannot be written', async () => {
      failWrites(app, /sessions/);
      await app.sessions.remove('another session');
      const { saved } = await workIn(await relaunch(app));
      expect(saved[0]?.impacts).toHaveLength(3);
    });

    it('does not come back after Discard', async () => {
      app.live.discard();
      expect(savedOf(await relaunch(app))).toEqual([]);
      expect(idsWithStoredBalls(app)).toEqual([]);
      expect(isFailing(app)).toBe(false);
    });

    it('goes with its erased player', async () => {
      await app.erasure.erase({ of: 'class', className: '4B' });
      expect(storedText(app)).not.toMatch(new RegExp(`${zoe}|${id}`));
    });
  });
});
