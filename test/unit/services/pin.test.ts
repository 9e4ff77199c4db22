import { createPhoneStore, type PhoneStore } from '@/test/stand-ins/phone-store';
import {
  addPupil,
  failWrites,
  launch,
  namesOf,
  relaunch,
  relaunchJammed,
  storedText,
  type App,
} from '@/test/unit/support/app';
import { times } from '@/test/unit/support/play';

const PIN = '2468';
const SECRET = 'rebond.pin';
const RECORD = 'rebond:pin:0';

let app: App;
let secrets: PhoneStore;
let recoveryCode: string;

const recordOf = ({ pin }: App) => pin.state.getState();
const isUnlocked = () => app.pin.unlocked.getState();

async function guessWrong(count: number) {
  for (const guess of times(count, '0000')) expect(await app.pin.unlock(guess)).toBe('wrong');
}

beforeEach(async () => {
  jest.useFakeTimers();
  secrets = createPhoneStore();
  app = await launch(undefined, { secrets });
  recoveryCode = (await app.pin.choose(PIN))!;
});

describe('what is stored', () => {
  it('holds neither the PIN nor the recovery code in clear', () => {
    const words = `${storedText(app)} ${[...secrets.values]}`.split(/\W+/);
    for (const secret of [PIN, recoveryCode.replaceAll(' ', ''), ...recoveryCode.split(' ')])
      expect(words).not.toContain(secret);
  });

  it("has the PIN's hash in the secure store only, with a new salt each time", async () => {
    const hash = secrets.values.get(SECRET)!;
    expect(storedText(app)).not.toContain(hash);
    await app.pin.choose(PIN);
    expect(secrets.values.get(SECRET)).not.toBe(hash);
  });

  it('ignores a hash that outlived an uninstall', async () => {
    expect(recordOf(await launch(undefined, { secrets })).isSet).toBe(false);
  });

  it('keeps the PIN usable when its removal could not be stored', async () => {
    failWrites(app);
    await app.pin.remove();
    expect(await (await relaunch(app)).pin.unlock(PIN)).toBe('right');
  });
});

describe('the lock', () => {
  it('opens to the right PIN, and closes when the last guarded screen is left', async () => {
    const [leaveScreen, leaveDialog] = [app.pin.hold(), app.pin.hold()];
    await guessWrong(1);
    expect(isUnlocked()).toBe(false);
    await app.pin.unlock(PIN);
    leaveDialog();
    expect(isUnlocked()).toBe(true);
    leaveScreen();
    expect(isUnlocked()).toBe(false);
  });

  it('closes in the background', async () => {
    app.pin.hold();
    await app.pin.unlock(PIN);
    app.device.activity.emit(false);
    expect(isUnlocked()).toBe(false);
  });

  it('stays closed if the screen is left while the PIN is being checked', async () => {
    const leave = app.pin.hold();
    const verdict = app.pin.unlock(PIN);
    leave();
    expect([await verdict, isUnlocked()]).toEqual(['right', false]);
  });
});

describe('the wait', () => {
  it('refuses even the right PIN for 30 s after five wrong tries', async () => {
    await guessWrong(5);
    jest.advanceTimersByTime(29_999);
    expect(await app.pin.unlock(PIN)).toBe('waiting');
    jest.advanceTimersByTime(1);
    expect(await app.pin.unlock(PIN)).toBe('right');
  });

  it('survives a restart and a new date, and then grows', async () => {
    await guessWrong(5);
    jest.advanceTimersByTime(10_000);
    jest.setSystemTime(new Date('2099-01-01'));
    app = await relaunch(app);
    expect(recordOf(app).waitSec).toBe(20);
    jest.advanceTimersByTime(20_000);
    await guessWrong(1);
    expect(recordOf(app).waitSec).toBe(60);
  });

  it('counts only wrong tries in a row', async () => {
    await guessWrong(4);
    await app.pin.unlock(PIN);
    await guessWrong(4);
    expect(recordOf(app).waitSec).toBe(0);
  });

  it('holds for tries that overlap', async () => {
    const verdicts = await Promise.all([...times(5, '0000'), PIN].map(app.pin.unlock));
    expect(verdicts).toEqual([...times(5, 'wrong'), 'waiting']);
  });
});

describe('the recovery code', () => {
  it('removes the PIN, even during a wait, and loses no data', async () => {
    addPupil(app, 'Zoé');
    await guessWrong(5);
    expect(await app.pin.recover(recoveryCode.replaceAll(' ', '-'))).toBe(true);
    jest.advanceTimersByTime(60_000);
    const next = await relaunch(app);
    expect([recordOf(next).isSet, secrets.values.size, namesOf(next)]).toEqual([false, 0, ['Zoé']]);
  });

  it('is replaced when the PIN changes', async () => {
    await app.pin.choose('1357');
    for (const code of [recoveryCode, '1357', '']) expect(await app.pin.recover(code)).toBe(false);
  });
});

describe('a secure store', () => {
  it.each([
    ['fails', () => secrets.jammed.add(SECRET)],
    ['was emptied', () => secrets.remove(SECRET)],
    ['is damaged', () => secrets.set(SECRET, 'abc')],
  ])('that %s is told from a wrong PIN, and the recovery code still works', async (_, spoil) => {
    await spoil();
    secrets.outcomeOf = () => 'refused';
    app = await relaunch(app);
    expect(await app.pin.unlock(PIN)).toBe('unavailable');
    expect(recordOf(app)).toMatchObject({ isSet: true, wrongTries: 0 });
    await app.pin.recover(recoveryCode);
    expect(recordOf(await relaunch(app)).isSet).toBe(false);
  });

  it('that refuses a new PIN leaves the old one and its code in force', async () => {
    secrets.outcomeOf = () => 'refused';
    expect(await app.pin.choose('1357')).toBeUndefined();
    expect(await app.pin.unlock(PIN)).toBe('right');
    expect(await app.pin.recover(recoveryCode)).toBe(true);
  });
});

describe('a damaged record', () => {
  it('leaves the PIN in force, with its waits', async () => {
    await app.store.set(RECORD, '{"isSet":');
    app = await relaunch(app);
    expect(await app.pin.unlock(PIN)).toBe('right');
    await guessWrong(5);
    expect(recordOf(await relaunch(app))).toMatchObject({ isSet: true, waitSec: 30 });
  });

  it('locks nobody out when the hash is gone too', async () => {
    await secrets.remove(SECRET);
    expect(recordOf(await relaunchJammed(app, RECORD)).isSet).toBe(false);
  });

  it('gives the recovery code back if it can be read again', async () => {
    app = await relaunchJammed(app, RECORD);
    await guessWrong(1);
    expect(await (await relaunch(app)).pin.recover(recoveryCode)).toBe(true);
  });
});
