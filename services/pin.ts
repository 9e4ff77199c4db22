import { createStore, type StoreApi } from 'zustand/vanilla';

import { waitAfter } from '@/rules/pin';

import type { Device } from './ports';
import { isSaltedHash, matchesHash, saltedHash } from './salted-hash';
import { pinSchema } from './storage/schemas/records';
import type { Storage } from './storage/storage';
import { openStoredValue } from './storage/stored-value';

const SECRET_KEY = 'rebond.pin';
const RECOVERY_DIGITS = 12;

export interface PinRecord {
  isSet: boolean;
  recoveryHash?: string;
  wrongTries: number;
  /** Counted down while the app runs, so that neither a restart nor a new date shortens it. */
  waitSec: number;
}

const NO_PIN: PinRecord = { isSet: false, wrongTries: 0, waitSec: 0 };

export type PinVerdict = 'right' | 'wrong' | 'waiting' | 'unavailable';

export interface PinService {
  state: StoreApi<PinRecord>;
  unlocked: StoreApi<boolean>;
  /** Gives the recovery code, or nothing when the secure store refuses the PIN. */
  choose(pin: string): Promise<string | undefined>;
  remove(): Promise<void>;
  unlock(pin: string): Promise<PinVerdict>;
  /** Removes the PIN if the code is right. */
  recover(code: string): Promise<boolean>;
  /** Marks something guarded as being in view. The app locks when the last one is released. */
  hold(): () => void;
}

export async function openPin(storage: Storage, device: Device): Promise<PinService> {
  const { state, set, lost } = await openStoredValue<PinRecord>(storage, {
    collection: 'pin',
    schema: pinSchema,
    initial: NO_PIN,
    merge: (older, newer) => ({ ...newer, recoveryHash: newer.recoveryHash ?? older.recoveryHash }),
  });
  const unlocked = createStore<boolean>(() => false);
  let holders = 0;
  let countdown: ReturnType<typeof setTimeout> | undefined;

  async function readHash(): Promise<string | undefined> {
    const hash = await device.secrets.get(SECRET_KEY).catch(() => null);
    return hash !== null && isSaltedHash(hash) ? hash : undefined;
  }

  function countDown(record: PinRecord): void {
    clearTimeout(countdown);
    if (record.waitSec <= 0) return;
    countdown = setTimeout(() => void set({ ...record, waitSec: record.waitSec - 1 }), 1000);
  }

  async function choose(pin: string): Promise<string | undefined> {
    try {
      await device.secrets.set(SECRET_KEY, saltedHash(device, pin));
    } catch {
      return undefined;
    }
    const code = Array.from(device.randomBytes(RECOVERY_DIGITS), (byte) => byte % 10).join('');
    unlocked.setState(holders > 0);
    await set({ ...NO_PIN, isSet: true, recoveryHash: saltedHash(device, code) });
    return code.replace(/\d{4}(?=\d)/g, '$& ');
  }

  async function remove(): Promise<void> {
    // A hash left behind does no harm: it is ignored once the record says that there is no PIN.
    if (await set(NO_PIN)) await device.secrets.remove(SECRET_KEY).catch(() => undefined);
  }

  async function unlock(pin: string): Promise<PinVerdict> {
    const hash = await readHash();
    const record = state.getState();
    if (record.waitSec > 0) return 'waiting';
    if (!hash) return 'unavailable';
    if (matchesHash(pin, hash)) {
      if (record.wrongTries > 0) void set({ ...record, wrongTries: 0 });
      unlocked.setState(holders > 0);
      return 'right';
    }
    const wrongTries = record.wrongTries + 1;
    await set({ ...record, wrongTries, waitSec: waitAfter(wrongTries) });
    return 'wrong';
  }

  async function recover(code: string): Promise<boolean> {
    const { recoveryHash } = state.getState();
    if (!recoveryHash || !matchesHash(code.replace(/\D/g, ''), recoveryHash)) return false;
    await remove();
    return true;
  }

  function hold(): () => void {
    holders += 1;
    return () => {
      holders -= 1;
      if (holders === 0) unlocked.setState(false);
    };
  }

  // With the recovery code lost, the PIN holds only as long as it can still be checked.
  const { isSet, recoveryHash } = state.getState();
  if (lost || (isSet && !recoveryHash)) state.setState({ isSet: (await readHash()) !== undefined });

  countDown(state.getState());
  state.subscribe(countDown);
  device.activity.onChange((inForeground) => {
    if (!inForeground) unlocked.setState(false);
  });

  return { state, unlocked, choose, remove, unlock, recover, hold };
}
