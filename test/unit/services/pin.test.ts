import { createPhoneStore, type PhoneStore } from '@/test/stand-ins/phone-store';
import {
  addPupil,
  failWrites,
  launch,
  mendAndRetry,
  namesOf,
  relaunch,
  relaunchJammed,
  storedText,
  type App,
} from '@/test/unit/support/app';
import { times } from '@/test/unit/support/play';

const PIN = '2468';
const ERRAND = 'settings';
const MINUTE = 60_000;
const SECRET = 'rebond.pin';
const RECORD = 'rebond:pin:0';

let app: App;
let secrets: PhoneStore;
let recoveryCode: string;

const recordOf = ({ pin }: App) => pin.state.getState();
const openErrand = () => app.pin.lock.openFor.getState();
const enter = (pin: string) => app.pin.unlock(pin, ERRAND);

async function guessWrong(count: number) {
  for (const guess of times(count, '0000')) expect(await enter(guess)).toBe('wrong');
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
    expect([...secrets.values.values()]).toEqual([expect.not.stringContaining(hash)]);
  });

  it('ignores a hash that outlived an uninstall', async () => {
    expect(recordOf(await launch(undefined, { secrets })).isSet).toBe(false);
  });

  it('keeps the PIN usable when its removal could not be stored', async () => {
    failWrites(app);
    await app.pin.remove();
    app = await relaunch(app);
    expect(await enter(PIN)).toBe('right');
  });
});

describe('the lock', () => {
  it('opens to the right PIN for one errand, and closes when it is left', async () => {
    await guessWrong(1);
    expect(openErrand()).toBeUndefined();
    await app.pin.unlock(PIN, 'setup');
    expect(openErrand()).toBe('setup');
    await app.pin.unlock(PIN, 'class');
    expect(openErrand()).toBe('class');
    app.pin.lock.close();
    expect(openErrand()).toBeUndefined();
  });

  it('is open for the errand in which the PIN was chosen', async () => {
    await app.pin.choose('1357', ERRAND);
    expect(openErrand()).toBe(ERRAND);
  });

  it('closes in the background', async () => {
    await enter(PIN);
    app.device.activity.emit(false);
    app.device.activity.emit(true);
    expect(openErrand()).toBeUndefined();
  });

  it('closes two minutes after the last touch, and a touch does not open it again', async () => {
    await enter(PIN);
    jest.advanceTimersByTime(MINUTE);
    app.pin.lock.noteActivity();
    jest.advanceTimersByTime(2 * MINUTE - 1);
    expect(openErrand()).toBe(ERRAND);
    jest.advanceTimersByTime(1);
    app.pin.lock.noteActivity();
    expect(openErrand()).toBeUndefined();
  });

  it.each([
    ['screen', () => app.pin.lock.close()],
    ['app', () => app.device.activity.emit(false)],
  ])('stays closed if the %s is left while the PIN is being checked', async (_, leave) => {
    const verdict = enter(PIN);
    leave();
    expect([await verdict, openErrand()]).toEqual(['right', undefined]);
  });

  it('still opens if the screen is touched while the PIN is being checked', async () => {
    const verdict = enter(PIN);
    app.pin.lock.noteActivity();
    expect([await verdict, openErrand()]).toEqual(['right', ERRAND]);
  });
});

describe('a change of PIN', () => {
  it('voids the old one, and leaves one hash', async () => {
    const code = await app.pin.choose('1357');
    app = await relaunch(app);
    expect([await enter(PIN), await enter('1357'), secrets.values.size]).toEqual([
      'wrong',
      'right',
      1,
    ]);
    expect(await app.pin.recover(code!)).toBe(true);
  });

  describe.each(['refused', 'failsButLands'] as const)('whose write ends as %p', (outcome) => {
    beforeEach(async () => {
      failWrites(app, /pin/, outcome);
      for (const pin of ['1357', '9753']) expect(await app.pin.choose(pin)).toBeUndefined();
    });

    it.each([
      ['at once', async () => app],
      ['after a restart', () => relaunch(app)],
      ['after Retry and a restart', () => mendAndRetry(app).then(() => relaunch(app))],
    ])('gives no code, and the old PIN and code hold %s', async (_, goOn) => {
      app = await goOn();
      expect([await enter('1357'), await enter(PIN)]).toEqual(['wrong', 'right']);
      expect(await app.pin.recover(recoveryCode)).toBe(true);
    });
  });

  it('leaves the old PIN and code in force if the app is killed before its record is stored', async () => {
    app.store.outcomeOf = () => new Promise(() => {});
    void app.pin.choose('1357');
    app = await relaunch(app);
    expect([await enter(PIN), await app.pin.recover(recoveryCode)]).toEqual(['right', true]);
  });

  it('leaves a device with no PIN open if the first one cannot be stored', async () => {
    app = await launch();
    failWrites(app);
    expect(await app.pin.choose(PIN)).toBeUndefined();
    expect([app, await relaunch(app)].map(recordOf)).toMatchObject(times(2, { isSet: false }));
  });
});

describe('the wait after wrong tries', () => {
  it('refuses even the right PIN for 30 s after five wrong tries', async () => {
    await guessWrong(5);
    jest.advanceTimersByTime(29_999);
    expect(await enter(PIN)).toBe('waiting');
    jest.advanceTimersByTime(1);
    expect(await enter(PIN)).toBe('right');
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
    await enter(PIN);
    await guessWrong(4);
    expect(recordOf(app).waitSec).toBe(0);
  });

  it('holds for tries that overlap', async () => {
    const verdicts = await Promise.all([...times(5, '0000'), PIN].map(enter));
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

  it('is named as what removed the PIN, until one is set', async () => {
    await app.pin.recover(recoveryCode);
    app = await relaunch(app);
    expect(recordOf(app).removedBy).toBe('code');
    await app.pin.choose(PIN);
    await app.pin.remove();
    expect(recordOf(app).removedBy).toBeUndefined();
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
    expect(await enter(PIN)).toBe('unavailable');
    expect(recordOf(app)).toMatchObject({ isSet: true, wrongTries: 0 });
    await app.pin.recover(recoveryCode);
    expect(recordOf(await relaunch(app)).isSet).toBe(false);
  });

  it('that refuses a new PIN leaves the old one and its code in force', async () => {
    secrets.outcomeOf = () => 'refused';
    expect(await app.pin.choose('1357')).toBeUndefined();
    expect(await enter(PIN)).toBe('right');
    expect(await app.pin.recover(recoveryCode)).toBe(true);
  });
});

describe('a damaged record', () => {
  it('leaves the PIN in force, with its waits', async () => {
    await app.store.set(RECORD, '{"isSet":');
    app = await relaunch(app);
    expect(await enter(PIN)).toBe('right');
    await guessWrong(5);
    expect(recordOf(await relaunch(app))).toMatchObject({ isSet: true, waitSec: 30 });
  });

  it('locks nobody out when the hash is gone too', async () => {
    await secrets.remove(SECRET);
    expect(recordOf(await relaunchJammed(app, RECORD)).isSet).toBe(false);
  });

  it('does not bring back a PIN that was removed meanwhile', async () => {
    app = await relaunchJammed(app, RECORD);
    await app.pin.remove();
    expect(recordOf(await relaunch(app)).isSet).toBe(false);
  });

  it('gives the recovery code back if it can be read again', async () => {
    app = await relaunchJammed(app, RECORD);
    await guessWrong(1);
    expect(await (await relaunch(app)).pin.recover(recoveryCode)).toBe(true);
  });
});
