import { addPupil, launch, playAndSave, relaunch, workIn, type App } from '@/test/unit/support/app';

const HOUR = 3_600_000;

let app: App;
let secondsLeft: number;

const wait = (ms: number) => jest.advanceTimersByTime(ms);
const startWaiting = () => app.pin.waitForRemoval((seconds) => (secondsLeft = seconds));
const isPinSet = () => app.pin.state.getState().isSet;
const isAwake = () => app.device.noticed.awake;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launch();
  await playAndSave(app, addPupil(app, 'Zoé'));
  await app.pin.choose('2468');
});

it.each([
  ['a PIN that a pupil set', () => undefined],
  ['a PIN whose record is damaged', () => app.store.set('rebond:pin:0', '{')],
  ['a PIN whose hash is lost', () => app.device.secrets.remove('rebond.pin')],
])('three hours of waiting remove %s, say so, and lose no data', async (_, spoil) => {
  const before = await workIn(app);
  await spoil();
  app = await relaunch(app);
  startWaiting();
  wait(3 * HOUR - 1000);
  expect([isPinSet(), secondsLeft, isAwake()]).toEqual([true, 1, true]);
  wait(1000);
  expect([isPinSet(), isAwake()]).toEqual([false, false]);

  app = await relaunch(app);
  expect(app.pin.state.getState()).toMatchObject({ isSet: false, removedBy: 'wait' });
  expect(await workIn(app)).toEqual(before);
});

it("is not shortened by a change of the device's date", () => {
  startWaiting();
  jest.setSystemTime(Date.now() + 24 * HOUR);
  wait(1000);
  expect([isPinSet(), secondsLeft]).toEqual([true, 10_799]);
});

it('starts again when the app is left, and counts nothing meanwhile', () => {
  startWaiting();
  wait(2 * HOUR);
  app.device.activity.emit(false);
  wait(4 * HOUR);
  app.device.activity.emit(true);
  expect([isPinSet(), secondsLeft]).toEqual([true, 10_800]);
  wait(3 * HOUR);
  expect(isPinSet()).toBe(false);
});

it('ends for good when its screen is left', () => {
  const stop = startWaiting();
  wait(2 * HOUR);
  stop();
  app.device.activity.emit(true);
  wait(4 * HOUR);
  expect([isPinSet(), isAwake()]).toEqual([true, false]);
});

it('removes one PIN only', async () => {
  startWaiting();
  wait(3 * HOUR);
  await app.pin.choose('1357');
  app.device.activity.emit(true);
  wait(3 * HOUR);
  expect(isPinSet()).toBe(true);
});
