import { NO_CLASS } from '@/rules/class-names';
import { pupilOpponent, type Lineup } from '@/rules/lineup';
import type { Erasure } from '@/services/erasure';
import {
  addPupil,
  damageOf,
  failWrites,
  idsWithStoredBalls,
  launch,
  mendAndRetry,
  mendWrites,
  namesOf,
  openIds,
  openOf,
  playAndSave,
  playToResults,
  relaunch,
  relaunchJammed,
  savedIds,
  savedOf,
  settle,
  storedText,
  storesDuring,
  workIn,
  type App,
} from '@/test/unit/support/app';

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
  app.classes.saveTable('3A', [hugo, mei]);
  app.settings.change({ soundOn: false, classInView: '3A' });
  tracesOf3A = new RegExp(['Hugo', 'Mei', '3A', hugo, mei, ...sessions].join('|'));
});

it('counts what an erasure would take, the open session included', () => {
  playToResults(app, hugo);
  const { extentOf } = app.erasure;
  expect(extentOf({ of: 'player', playerId: zoe })).toEqual({ players: 1, sessions: 1 });
  expect(extentOf(CLASS_3A)).toEqual({ players: 2, sessions: 3 });
  expect(extentOf(EVERYTHING)).toEqual({ players: 3, sessions: 4 });
});

it('erases one player and no classmate', async () => {
  await app.erasure.erase({ of: 'player', playerId: hugo });
  expect(storedText(app)).not.toContain(hugo);
  expect(namesOf(app)).toEqual(['Zoé', 'Mei']);
  expect(idsWithStoredBalls(app)).toHaveLength(2);
});

it('erases the players with no class together', async () => {
  const loners = [addPupil(app, 'Amir'), addPupil(app, 'Nour')];
  app.classes.saveTable(NO_CLASS, loners);
  await app.erasure.erase({ of: 'class', className: NO_CLASS });
  expect(storedText(app)).not.toMatch(new RegExp(loners.join('|')));
  expect(namesOf(app)).toEqual(['Zoé', 'Hugo', 'Mei']);
});

describe("in another pupil's sessions, saved and open", () => {
  /** Zoé's two lineups, as a launch finds them after the erasure. */
  async function lineupsAfter(erasure: Erasure, lineup: Partial<Lineup>) {
    await playAndSave(app, zoe, lineup);
    playToResults(app, zoe, lineup);
    await app.erasure.erase(erasure);
    const next = await relaunch(app);
    return [savedOf(next).at(-1)!, openOf(next)!.sides[0]!].map(({ opponent, observerId }) => ({
      opponent,
      observerId,
    }));
  }

  it('an erased pupil is no longer the opponent', async () => {
    expect(await lineupsAfter(CLASS_3A, { opponent: pupilOpponent(hugo) })).toEqual([{}, {}]);
  });

  it('an erased pupil is no longer the observer', async () => {
    expect(await lineupsAfter(CLASS_3A, { observerId: hugo })).toEqual([{}, {}]);
  });

  describe('the typed opponent', () => {
    let ines: Erasure;

    beforeEach(() => {
      ines = { of: 'player', playerId: addPupil(app, 'LEFÈVRE Inès', '4B') };
      addPupil(app, 'ROY Inès', '4B');
    });

    it.each(['LEFÈVRE Inès', 'ines lefevre', 'Inès L.'])(
      '%p goes with the classmate it names',
      async (label) => {
        expect(await lineupsAfter(ines, { opponent: { kind: 'typed', label } })).toEqual([{}, {}]);
      },
    );

    it.each(['Inès', 'The robot'])('%p stays, as it may be someone else', async (label) => {
      const lineup = { opponent: { kind: 'typed', label } } as const;
      expect(await lineupsAfter(ines, lineup)).toEqual([lineup, lineup]);
    });

    it('stays when a namesake in another class is erased', async () => {
      const lineup = { opponent: { kind: 'typed', label: 'Hugo' } } as const;
      expect(await lineupsAfter(CLASS_3A, lineup)).toEqual([lineup, lineup]);
    });
  });
});

describe('erasing a class', () => {
  it('leaves no trace of it under any key', async () => {
    playToResults(app, hugo);
    expect(await app.erasure.erase(CLASS_3A)).toBe(true);
    expect(storedText(app)).not.toMatch(tracesOf3A);
    expect(openOf(app)).toBeUndefined();
  });

  it("keeps the other classes' work", async () => {
    const id = playToResults(app, zoe);
    await app.erasure.erase(CLASS_3A);
    expect(await workIn(await relaunch(app))).toMatchObject({
      players: [{ id: zoe }],
      saved: [{ id: zoesSession }],
      open: { sides: [{ sessionId: id }] },
    });
    expect(app.classes.state.getState()).toMatchObject([{ id: '4B' }]);
  });

  it.each([/sessions/, /impacts/, /players/, /classes/, /settings/])(
    'is finished by Retry after a failed write of %p',
    async (keys) => {
      failWrites(app, keys);
      expect(await app.erasure.erase(CLASS_3A)).toBe(false);
      await mendAndRetry(app);
      expect(storedText(app)).not.toMatch(tracesOf3A);
      expect(savedIds(app)).toEqual([zoesSession]);
    },
  );

  it('spares, on Retry, a pupil who has played since', async () => {
    failWrites(app, /sessions/);
    await app.erasure.erase(CLASS_3A);
    mendWrites(app);
    const later = await playAndSave(app, hugo);
    await app.storage.queue.retry();
    expect(namesOf(app)).toEqual(['Zoé', 'Hugo']);
    expect(savedIds(app)).toContain(later);
  });

  it('spares, on Retry, a pupil who has been given a session since', async () => {
    failWrites(app, /sessions/);
    await app.erasure.erase(CLASS_3A);
    mendWrites(app);
    await app.sessions.move(zoesSession, hugo);
    await app.storage.queue.retry();
    expect(savedIds(app)).toContain(zoesSession);
  });

  it.each([/nothing/, /sessions/, /open/, /settings/, /classes/])(
    'can be asked for again after a kill at any write, with %p refused',
    async (keys) => {
      playToResults(app, hugo);
      await settle();
      failWrites(app, keys);
      for (const store of await storesDuring(app.store, () => app.erasure.erase(CLASS_3A))) {
        const next = await launch(store);
        if (namesOf(next).includes('Hugo')) await next.erasure.erase(CLASS_3A);
        expect(storedText(next)).not.toMatch(tracesOf3A);
        expect(savedIds(next)).toEqual([zoesSession]);
      }
    },
  );

  it('drops a failed move to one of its pupils', async () => {
    failWrites(app, /sessions/);
    await app.sessions.move(zoesSession, hugo);
    mendWrites(app);
    await app.erasure.erase(CLASS_3A);
    expect(storedText(app)).not.toMatch(tracesOf3A);
    expect((await workIn(app)).saved).toMatchObject([{ playerId: zoe }]);
  });

  it('is not done while the stored open session still names one of its pupils', async () => {
    playToResults(app, hugo);
    const next = await relaunch(app);
    failWrites(next, /open/);
    next.live.reassign(0, zoe);
    expect(await next.erasure.erase(CLASS_3A)).toBe(false);
  });

  it('takes an open session that waits behind a later one', async () => {
    playToResults(app, hugo);
    const jammed = await relaunchJammed(app, 'rebond:open:0');
    const id = playToResults(jammed, zoe);
    const next = await relaunch(jammed);
    await next.erasure.erase(CLASS_3A);
    expect(storedText(next)).not.toMatch(tracesOf3A);
    expect(openIds(await relaunch(next))).toEqual([id]);
  });
});

describe('erasing while a value cannot be read', () => {
  const PAGE = 'rebond:sessions:0';

  it.each([PAGE, 'rebond:open:0', 'rebond:classes:0'])(
    'reaches %s when it reads again, however much later, and then leaves no trace',
    async (key) => {
      playToResults(app, hugo);
      const jammed = await relaunchJammed(app, key);
      expect(await jammed.erasure.erase(CLASS_3A)).toBe(true);
      const next = await relaunch(await relaunchJammed(jammed, key));
      expect([savedIds(next), openOf(next)]).toEqual([[zoesSession], undefined]);
      expect(storedText(next)).not.toMatch(tracesOf3A);
    },
  );

  it.each([/nothing/, /erased/])(
    'brings no session back without its owner after a kill at any write, with %p refused',
    async (keys) => {
      const jammed = await relaunchJammed(app, PAGE);
      failWrites(jammed, keys);
      for (const store of await storesDuring(jammed.store, () => jammed.erasure.erase(CLASS_3A))) {
        const next = await launch(store);
        expect(savedOf(next).filter(({ playerId }) => !next.players.find(playerId))).toEqual([]);
      }
    },
  );

  it('removes the balls of a page that reads again while another still does not', async () => {
    await app.store.set('rebond:sessions:1', '{');
    const jammed = await relaunchJammed(app, PAGE);
    await jammed.erasure.erase(CLASS_3A);
    expect(idsWithStoredBalls(await relaunch(jammed))).toEqual([zoesSession]);
  });

  it('keeps the settings of the classes whose pupils are in that value', async () => {
    const jammed = await relaunchJammed(app, 'rebond:players:0');
    await jammed.erasure.erase({ of: 'player', playerId: addPupil(jammed, 'Nour') });
    const next = await relaunch(await relaunchJammed(jammed, 'rebond:players:0'));
    expect(next.classes.state.getState()).toEqual(app.classes.state.getState());
  });
});

describe('erasing everything', () => {
  it.each(['nothing', 'players', 'sessions', 'open', 'classes', 'setups'])(
    'leaves no pupil and no ball in a full store where %s is unreadable',
    async (name) => {
      playToResults(app, hugo);
      const next = await relaunchJammed(app, `rebond:${name}:0`);
      next.store.capacityBytes = next.store.usedBytes;
      expect(await next.erasure.erase(EVERYTHING)).toBe(true);
      expect(storedText(next)).not.toMatch(tracesOf3A);
      expect(storedText(next)).not.toContain(zoe);
      expect(idsWithStoredBalls(next)).toEqual([]);
      expect(damageOf(next)).toEqual([]);
    },
  );

  it('keeps the settings and the PIN, even when they are unreadable', async () => {
    await app.pin.choose('2468');
    const jammed = await relaunchJammed(app, 'rebond:settings:0', 'rebond:pin:0');
    await jammed.erasure.erase(EVERYTHING);
    const { settings, pin } = await relaunch(jammed);
    expect(settings.state.getState().soundOn).toBe(false);
    expect(pin.state.getState().isSet).toBe(true);
  });
});
