import { defaultConfig } from '@/rules/zones';
import {
  launch,
  openOf,
  playAndSave,
  playToResults,
  relaunch,
  savedIds,
  settle,
  storedText,
  workIn,
  type App,
} from '@/test/unit/support/app';
import { DEEP, LONG, MIDDLE, planOf, times } from '@/test/unit/support/play';

jest.useFakeTimers();

let app: App;

beforeEach(async () => {
  app = await launch();
});

describe('a running session', () => {
  beforeEach(() => {
    app.live.start(planOf('smash'));
    app.live.tap(DEEP);
  });

  it('is not replaced by another Start', () => {
    app.live.start(planOf('rear'));
    expect(openOf(app)).toMatchObject({ scorerType: 'smash', impacts: [DEEP] });
  });

  it('pulses for each ball and Undo that counts, and for no other', () => {
    app.live.press('smashWon');
    app.live.pause();
    app.live.tap(DEEP);
    app.live.undo();
    app.live.undo();
    expect(app.device.noticed.pulses).toEqual(['ball', 'ball', 'undo']);
  });

  it('takes taps while a write hangs, then stores them all in one more', async () => {
    let finishWrite = () => {};
    const hanging = new Promise<'done'>((resolve) => (finishWrite = () => resolve('done')));
    app.store.outcomeOf = jest.fn(() => hanging);
    for (const point of times(10, MIDDLE)) {
      app.live.tap(point);
      await settle();
    }
    expect(openOf(app)?.impacts).toHaveLength(11);

    finishWrite();
    expect(openOf(await relaunch(app))?.impacts).toHaveLength(11);
    expect(app.store.outcomeOf).toHaveBeenCalledTimes(2);
  });

  it('comes back paused after a kill, and remembers which balls were named', async () => {
    app.live.tap(LONG);
    app.live.press('smashLost');
    const next = await relaunch(app);
    expect(openOf(next)).toMatchObject({ state: 'paused', impacts: [DEEP, LONG], named: [1] });
  });

  it('comes back finished, with no second beep, once time has run out', async () => {
    jest.advanceTimersByTime(240_000);
    const next = await relaunch(app);
    expect([openOf(next)?.state, next.device.noticed.beeps]).toEqual(['finished', 0]);
  });

  it('cannot be saved yet', async () => {
    expect(await app.live.save()).toBe(false);
  });
});

describe('a finished session', () => {
  it('is saved once by a double tap on Save', async () => {
    const id = playToResults(app, 'zoe');
    await Promise.all([app.live.save(), app.live.save()]);
    expect([savedIds(app), openOf(app)]).toEqual([[id], undefined]);
  });

  it('is saved under the player chosen last', async () => {
    playToResults(app, 'zoe');
    app.live.reassign('hugo');
    await app.live.save();
    expect((await workIn(app)).saved).toMatchObject([{ playerId: 'hugo', state: 'saved' }]);
  });

  it('leaves nothing behind when discarded', async () => {
    const id = playToResults(app, 'zoe');
    await settle();
    app.live.discard();
    expect(storedText(await relaunch(app))).not.toContain(id);
  });

  it('keeps its score when the zones change later', async () => {
    await playAndSave(app, 'zoe', [DEEP]);
    app.zones.save({ ...defaultConfig('rear'), zoneBonuses: { rear: 5 } });
    const { saved } = await workIn(await relaunch(app));
    expect(saved).toMatchObject([{ bonusScore: 3, impacts: [{ bonusApplied: 3 }] }]);
  });
});
