import { createStore, type StoreApi } from 'zustand/vanilla';

import { waitAfter } from '@/rules/pin';
import type { Device } from '@/services/ports';
import { plainCodec } from '@/services/storage/codecs/codec';
import { openCollection } from '@/services/storage/collection';
import * as format from '@/services/storage/formats/format-2';
import type { Storage } from '@/services/storage/storage';

import { createErrandLock, type ErrandLock } from './errand-lock';
import { otherSlot, pinHashes, type Slot } from './pin-hashes';
import { startRemovalWait } from './removal-wait';
import { matchesHash, saltedHash } from './salted-hash';

const RECOVERY_DIGITS = 12;

interface PinRecord {
  id: 'pin';
  isSet: boolean;
  /** Where the PIN's hash is in the secure store. */
  slot: Slot;
  recoveryHash?: string;
  wrongTries: number;
  /** Counted down while the app runs, so that neither a restart nor a new date shortens it. */
  waitSec: number;
  /** How the last PIN went, if not by someone who knew it. */
  removedBy?: 'code' | 'wait';
}

const NO_PIN: PinRecord = { id: 'pin', isSet: false, slot: 1, wrongTries: 0, waitSec: 0 };

export type PinVerdict = 'right' | 'wrong' | 'waiting' | 'unavailable';

export interface PinService {
  state: StoreApi<PinRecord>;
  lock: ErrandLock;
  /** Gives the recovery code once both are stored. Otherwise the old PIN and code hold. */
  choose(pin: string, errand?: string): Promise<string | undefined>;
  remove(): Promise<void>;
  unlock(pin: string, errand: string): Promise<PinVerdict>;
  /** Removes the PIN if the code is right. */
  recover(code: string): Promise<boolean>;
  /** Starts the long wait that removes the PIN, and gives a way to stop it. */
  waitForRemoval(onTick: (secondsLeft: number) => void): () => void;
}

/** A PIN with no recovery code only stood in for a record that could not be read. */
function join(earlier: PinRecord, later: PinRecord): PinRecord {
  const { isSet, recoveryHash, wrongTries, waitSec } = later;
  return isSet && !recoveryHash ? { ...earlier, wrongTries, waitSec } : later;
}

export async function openPin(storage: Storage, device: Device): Promise<PinService> {
  const codec = plainCodec<PinRecord>(format.pin);
  const stored = openCollection(storage, { name: 'pin', codec, join });
  const hashes = pinHashes(device);
  const lock = createErrandLock(device.activity);

  /** With its record damaged, the PIN still holds if its hash is there. */
  async function recordFromHashes(): Promise<PinRecord> {
    if (!storage.damage.getState().some(({ collection }) => collection === 'pin')) return NO_PIN;
    for (const slot of [0, 1] as const)
      if (await hashes.read(slot)) return { ...NO_PIN, isSet: true, slot };
    return NO_PIN;
  }

  const initial = stored.state.getState()[0] ?? (await recordFromHashes());
  const state = createStore<PinRecord>(() => initial);
  let countdown: ReturnType<typeof setTimeout> | undefined;

  function set(record: PinRecord): Promise<boolean> {
    state.setState(record, true);
    return stored.set([record]);
  }

  function countDown(record: PinRecord): void {
    clearTimeout(countdown);
    if (record.waitSec <= 0) return;
    countdown = setTimeout(() => void set({ ...record, waitSec: record.waitSec - 1 }), 1000);
  }

  // The write of the record is the one moment at which the PIN and its code change.
  async function choose(pin: string, errand?: string): Promise<string | undefined> {
    const openLock = lock.keyFor(errand);
    const former = state.getState();
    const slot = otherSlot(former.slot);
    if (!(await stored.ensureStored()) || !(await hashes.write(slot, pin))) return undefined;
    const code = Array.from(device.randomBytes(RECOVERY_DIGITS), (byte) => byte % 10).join('');
    openLock();
    if (await set({ ...NO_PIN, isSet: true, slot, recoveryHash: saltedHash(device, code) })) {
      await hashes.clear(former.slot);
      return code.replace(/\d{4}(?=\d)/g, '$& ');
    }
    if (await set(former)) await hashes.clear(slot);
    return undefined;
  }

  async function remove(removedBy?: PinRecord['removedBy']): Promise<void> {
    if (await set({ ...NO_PIN, removedBy })) await Promise.all([hashes.clear(0), hashes.clear(1)]);
  }

  async function unlock(pin: string, errand: string): Promise<PinVerdict> {
    const openLock = lock.keyFor(errand);
    const hash = await hashes.read(state.getState().slot);
    const record = state.getState();
    if (record.waitSec > 0) return 'waiting';
    if (!hash) return 'unavailable';
    if (matchesHash(pin, hash)) {
      if (record.wrongTries > 0) void set({ ...record, wrongTries: 0 });
      openLock();
      return 'right';
    }
    const wrongTries = record.wrongTries + 1;
    await set({ ...record, wrongTries, waitSec: waitAfter(wrongTries) });
    return 'wrong';
  }

  async function recover(code: string): Promise<boolean> {
    const { recoveryHash } = state.getState();
    if (!recoveryHash || !matchesHash(code.replace(/\D/g, ''), recoveryHash)) return false;
    await remove('code');
    return true;
  }

  countDown(initial);
  state.subscribe(countDown);

  return {
    state,
    lock,
    choose,
    remove: () => remove(),
    unlock,
    recover,
    waitForRemoval: (onTick) =>
      startRemovalWait(device, { onTick, onDone: () => void remove('wait') }),
  };
}
