import { seededRandom } from '@/dev/sample/random';
import {
  addPupil,
  launch,
  openOf,
  play,
  relaunch,
  savedOf,
  startBout,
  type App,
} from '@/test/unit/support/app';
import { DEEP, lasting, seriesOf, times } from '@/test/unit/support/play';

const HOUR = 3_600_000;

let app: App;
let zoe: string;
/** Time that passed without any timer firing, as on a busy device. */
let stalledMs: number;

const wait = (ms: number) => jest.advanceTimersByTime(ms);
const startFor = (durationSec: number) => startBout(app, 'smash', zoe, lasting(durationSec));

beforeEach(async () => {
  jest.useFakeTimers();
  stalledMs = 0;
  const clock = {
    now: () => new Date(),
    monotonic: () => performance.now() + stalledMs,
    sleep: async () => {},
  };
  app = await launch(undefined, { clock });
  zoe = addPupil(app, 'Zoé');
});

describe('the clock', () => {
  it('moves on each whole second, whenever the taps come', () => {
    startFor(60);
    wait(1400);
    play(app, DEEP);
    wait(600);
    expect(openOf(app)?.elapsedMs).toBe(2000);
  });

  it('refuses a tap past the deadline even when the timer is late', () => {
    startFor(60);
    stalledMs = 60_000;
    play(app, DEEP);
    expect(openOf(app)).toMatchObject({ state: 'finished', balls: [] });
    expect(app.device.noticed).toMatchObject({ beeps: 1, pulses: [] });
  });

  it.each([HOUR, -HOUR])("ignores the device's date moving by %p ms", (shift) => {
    startFor(60);
    wait(20_000);
    jest.setSystemTime(Date.now() + shift);
    wait(39_999);
    expect(openOf(app)?.state).toBe('running');
    wait(1);
    expect(openOf(app)).toMatchObject({ state: 'finished', elapsedMs: 60_000 });
  });

  it('drifts by under 0.1 s over 20 minutes of pauses and late timers', () => {
    const random = seededRandom(20);
    let playedMs = 0;
    startFor(1200);
    while (playedMs < 1_195_000) {
      const [stretch, stall] = [Math.floor(random() * 3000), random() * 50];
      stalledMs += stall;
      wait(stretch);
      playedMs += stretch + stall;
      app.live.pause();
      wait(Math.floor(random() * 5000));
      app.live.resume();
    }
    for (; openOf(app)?.state === 'running'; playedMs += 1) wait(1);
    expect(Math.abs(playedMs - 1_200_000)).toBeLessThan(100);
  });

  it('pauses in the background, and stays paused on return', () => {
    startFor(60);
    wait(2500);
    app.device.activity.emit(false);
    wait(10_000);
    app.device.activity.emit(true);
    wait(10_000);
    expect(openOf(app)).toMatchObject({ state: 'paused', elapsedMs: 2500 });
  });

  it('is stored every few seconds, and exactly on going to the background', async () => {
    startFor(60);
    wait(11_500);
    expect(openOf(await relaunch(app))?.elapsedMs).toBeGreaterThanOrEqual(9000);
    app.device.activity.emit(false);
    expect(openOf(await relaunch(app))?.elapsedMs).toBe(11_500);
  });

  it('goes on from where it stopped after a restart', async () => {
    startFor(60);
    wait(45_000);
    const next = await relaunch(app);
    wait(HOUR);
    next.live.resume();
    wait(14_999);
    expect(next.device.noticed.beeps).toBe(0);
    wait(1);
    expect(next.device.noticed.beeps).toBe(1);
  });
});

describe('the beep', () => {
  it('sounds once at time-up, and again in the next session', async () => {
    startFor(60);
    play(app, DEEP);
    wait(HOUR);
    play(app, 'smashLost');
    app.live.end();
    await app.live.save();
    expect(app.device.noticed.beeps).toBe(1);

    startFor(60);
    wait(60_000);
    expect(app.device.noticed.beeps).toBe(2);
  });

  it.each([
    ['after End', () => app.live.end()],
    ['with sound off', () => app.settings.change({ soundOn: false })],
  ])('is silent %s', (_, act) => {
    startFor(60);
    act();
    wait(HOUR);
    expect([openOf(app)?.state, app.device.noticed.beeps]).toEqual(['finished', 0]);
  });
});

it('keeps the screen awake only while the clock runs', () => {
  const { live, device } = app;
  const steps = [() => startFor(60), live.pause, live.resume, () => wait(60_000)];
  const awake = steps.map((step) => {
    step();
    return device.noticed.awake;
  });
  expect(awake).toEqual([true, false, true, false]);
});

describe("a series' last ball", () => {
  beforeEach(() => {
    startBout(app, 'rear', zoe, seriesOf(5, 3));
    wait(7000);
    play(app, ...times(5, DEEP));
    wait(HOUR);
  });

  it('stops the clock and the table, and beeps once', () => {
    play(app, DEEP);
    expect(openOf(app)).toMatchObject({ elapsedMs: 7000, balls: times(5, DEEP) });
    expect(app.device.noticed).toMatchObject({ beeps: 1, awake: false });
  });

  it('can be undone, and the clock goes on from where it stopped', () => {
    play(app, 'undo');
    wait(2000);
    expect(openOf(app)?.elapsedMs).toBe(9000);
  });

  it('still completes the series after a restart, with no second beep', async () => {
    const next = await relaunch(app);
    next.live.end();
    await next.live.save();
    expect(savedOf(next)).toMatchObject([
      { limit: { balls: 5, goal: 3 }, endReason: 'seriesDone', elapsedSec: 7 },
    ]);
    expect(next.device.noticed.beeps).toBe(0);
  });
});
