import { NO_CLASS } from '@/rules/class-names';
import { defaultConfig } from '@/rules/zones';
import {
  addPupil,
  launch,
  openOf,
  play,
  playAndSave,
  playToResults,
  relaunch,
  savedIds,
  settle,
  startBout,
  storedText,
  workIn,
  type App,
} from '@/test/unit/support/app';
import { DEEP, LONG, MIDDLE, times } from '@/test/unit/support/play';

jest.useFakeTimers();

let app: App;
let zoe: string;

beforeEach(async () => {
  app = await launch();
  zoe = addPupil(app, 'Zoé');
});

it('does not start for a player who is gone', () => {
  startBout(app, 'rear', 'nobody');
  expect(openOf(app)).toBeUndefined();
});

describe('a running session', () => {
  beforeEach(() => {
    startBout(app, 'smash', zoe);
    play(app, DEEP);
  });

  it('is not replaced by another Start', () => {
    startBout(app, 'rear', zoe);
    expect(openOf(app)).toMatchObject({ scorerType: 'smash', balls: [DEEP] });
  });

  it('pulses for each ball and Undo that counts, and for no other', () => {
    play(app, 'smashWon');
    app.live.pause();
    play(app, DEEP, 'undo', 'undo');
    expect(app.device.noticed.pulses).toEqual(['ball', 'ball', 'undo']);
  });

  it('gives a button to the ball that was the latest when the finger landed', () => {
    const finger = app.live.recorder();
    play(app, MIDDLE);
    finger.press('smashLost');
    expect(openOf(app)?.balls).toMatchObject([{ kind: 'smashLost' }, { kind: 'smashWon' }]);
  });

  it('gives a button to a miss whose finger landed first, and lifted in between', () => {
    const [onMargin, onButton] = [app.live.recorder(), app.live.recorder()];
    onMargin.tap(LONG, 0);
    onButton.press('smashLost');
    expect(openOf(app)?.balls).toMatchObject([{ kind: 'smashWon' }, { ...LONG, named: true }]);
  });

  it('takes taps while a write hangs, then stores them all in one more', async () => {
    let finishWrite = () => {};
    const hanging = new Promise<'done'>((resolve) => (finishWrite = () => resolve('done')));
    app.store.outcomeOf = jest.fn(() => hanging);
    for (const point of times(10, MIDDLE)) {
      play(app, point);
      await settle();
    }
    expect(openOf(app)?.balls).toHaveLength(11);

    finishWrite();
    expect(openOf(await relaunch(app))?.balls).toHaveLength(11);
    expect(app.store.outcomeOf).toHaveBeenCalledTimes(2);
  });

  it('comes back paused after a kill, and remembers which balls were named', async () => {
    play(app, LONG, 'smashLost');
    const next = await relaunch(app);
    expect(openOf(next)).toMatchObject({
      state: 'paused',
      balls: [
        { ...DEEP, named: false },
        { ...LONG, named: true },
      ],
    });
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
    const id = playToResults(app, zoe);
    await Promise.all([app.live.save(), app.live.save()]);
    expect([savedIds(app), openOf(app)]).toEqual([[id], undefined]);
  });

  it('is saved under the player chosen last', async () => {
    playToResults(app, zoe);
    const playerId = addPupil(app, 'Hugo');
    app.live.reassign(0, playerId);
    await app.live.save();
    expect((await workIn(app)).saved).toMatchObject([{ playerId }]);
  });

  it('leaves nothing behind when discarded', async () => {
    const id = playToResults(app, zoe);
    await settle();
    app.live.discard();
    expect(storedText(await relaunch(app))).not.toContain(id);
  });

  it('keeps its score when the zones change later', async () => {
    await playAndSave(app, zoe, { moves: [DEEP] });
    const zones = { ...defaultConfig('rear'), zoneBonuses: { rear: 5 } };
    app.classes.saveZones(NO_CLASS, zones, 'allClasses');
    const { saved } = await workIn(await relaunch(app));
    expect(saved).toMatchObject([{ bonusScore: 3, impacts: [{ bonusApplied: 3 }] }]);
  });
});
