import { expect, type Page } from '@playwright/test';

async function setVisibility(page: Page, state: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

export async function visitAnotherApp(page: Page, seconds = 10) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(seconds * 1000);
  await setVisibility(page, 'visible');
}

/** While `story` runs, time moves only when the test moves it, however slow the machine is. */
export async function withTimeStopped(page: Page, story: () => Promise<void>) {
  const now = await page.evaluate(() => Date.now());
  // The date is pinned first, or it would be in the past by the time the clock is told to pause.
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
  await story();
  await page.clock.resume();
}

/** Call it once the app is open. Gives a function that counts the sounds played since. */
export async function listenForBeeps(page: Page) {
  const heard = await page.evaluateHandle(() => {
    const sounds = { count: 0 };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      sounds.count += 1;
      return play.call(this);
    };
    return sounds;
  });
  return () => heard.evaluate(({ count }) => count);
}

export const storedValues = (page: Page) =>
  page.evaluate(async () => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('rebond'));
    const store = database.transaction('values').objectStore('values');
    const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
    database.close();
    return Object.fromEntries<string>(keys.map((key, index) => [String(key), values[index]]));
  });

export const storedText = async (page: Page) => JSON.stringify(await storedValues(page));

/** The screen changes before the store does, so a test waits for this before it restarts the app. */
export const untilStored = (page: Page, words: string) =>
  expect.poll(async () => Object.values(await storedValues(page)).join('\n')).toContain(words);
