import type { Page } from '@playwright/test';

import { storedValues } from './device';
import { launch, type School } from './launch';
import { storeInBrowser } from './seed';

export const CUT_SHORT = '[{"id":"a';

type Damage = Record<string, string | ((sound: string) => string)>;

/** Like `launch`, with some stored values replaced or changed first. Gives the sound values. */
export async function launchDamaged(page: Page, path: string, school: School, damage: Damage) {
  await launch(page, '/empty', school);
  const sound = await storedValues(page);
  const damaged = Object.entries(damage).map(
    ([key, value]) => [key, typeof value === 'string' ? value : value(sound[key]!)] as const,
  );
  await storeInBrowser(page, damaged);
  await page.goto(path);
  return sound;
}

/** Refuses writes to the keys that start so, until a reload or a call to the function it gives. */
export async function refuseWrites(page: Page, keyStart = '') {
  const mend = await page.evaluateHandle((refused) => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).startsWith(refused)) throw new DOMException('Refused', 'UnknownError');
      return put.call(this, value, key);
    };
    return () => void (IDBObjectStore.prototype.put = put);
  }, keyStart);
  return () => mend.evaluate((restore) => restore());
}

/** The store can hold no more than it does now. Chromium's own quota is too loose to fill exactly. */
export async function fillStore(page: Page) {
  await page.evaluate(
    (stored) => {
      const sizeOf = (values: typeof stored) =>
        Object.keys(values)
          .flatMap((key) => (key.startsWith('rebond') ? values[key] : []))
          .join('').length;
      const quota = sizeOf(stored);
      const { put, delete: remove } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (value, key) {
        if (sizeOf({ ...stored, [String(key)]: value }) > quota)
          throw new DOMException('Full', 'QuotaExceededError');
        stored[String(key)] = value;
        return put.call(this, value, key);
      };
      IDBObjectStore.prototype.delete = function (key) {
        stored[String(key)] = '';
        return remove.call(this, key);
      };
    },
    await storedValues(page),
  );
}

/** From the next launch on, each value reads only after this many failures. */
export async function failFirstReads(page: Page, failures: number) {
  await page.addInitScript((failing) => {
    const tries = new Map<unknown, number>();
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      const earlier = tries.get(key) ?? 0;
      tries.set(key, earlier + 1);
      if (String(key).startsWith('rebond') && earlier < failing)
        throw new DOMException('Busy', 'UnknownError');
      return get.call(this, key);
    };
  }, failures);
}
