import type { Device } from '@/services/ports';

import { isSaltedHash, saltedHash } from './salted-hash';

const SLOT_KEYS = ['rebond.pin', 'rebond.pin.1'] as const;

export type Slot = 0 | 1;

/** Two places in the secure store, so that a new PIN can be stored while the old one holds. */
interface PinHashes {
  read(slot: Slot): Promise<string | undefined>;
  /** Tells whether it was stored. */
  write(slot: Slot, pin: string): Promise<boolean>;
  clear(slot: Slot): Promise<void>;
}

export const otherSlot = (slot: Slot): Slot => (slot === 0 ? 1 : 0);

export function pinHashes(device: Device): PinHashes {
  const { secrets, log } = device;

  function failed(error: unknown): false {
    log('The secure store failed', error);
    return false;
  }

  return {
    async read(slot) {
      const hash = await secrets.get(SLOT_KEYS[slot]).catch(failed);
      return hash && isSaltedHash(hash) ? hash : undefined;
    },
    write: (slot, pin) =>
      secrets.set(SLOT_KEYS[slot], saltedHash(device, pin)).then(() => true, failed),
    clear: async (slot) => void (await secrets.remove(SLOT_KEYS[slot]).catch(failed)),
  };
}
