import type { Page } from '@playwright/test';

import type { Point } from '@/rules/table';

import { centreOf, find, tableOnScreen, type Move } from './actions';
import { withTimeStopped } from './device';

/** A spot of the table, a test id, or a point of the screen. */
type Place = Move | Point;

async function locate(page: Page, place: Place): Promise<Point> {
  if (typeof place === 'string') return centreOf(find(page, place));
  return 'x' in place ? place : (await tableOnScreen(page))(...place);
}

/** Two fingers that touch the screen independently, which Playwright's own tap cannot do. */
export async function hand(page: Page) {
  const browser = await page.context().newCDPSession(page);

  function finger(id: number) {
    let at = { x: 0, y: 0 };
    async function send(type: 'touchStart' | 'touchMove' | 'touchEnd', place: Place) {
      at = await locate(page, place);
      await browser.send('Input.dispatchTouchEvent', { type, touchPoints: [{ ...at, id }] });
    }

    const up = () => send('touchEnd', at);
    const hold = (ms: number) => page.clock.runFor(ms);

    async function down(place: Place, forMs = 40) {
      await send('touchStart', place);
      await hold(forMs);
    }

    return {
      down,
      hold,
      up,
      slide: (place: Place) => send('touchMove', place),
      /** Lands, and stays longer than any press. */
      rest: (place: Place) => down(place, 1500),
      /** Ten taps a second. */
      async tap(...places: Place[]) {
        for (const place of places) {
          await down(place);
          await up();
          await page.clock.runFor(60);
        }
      },
    };
  }

  return { thumb: finger(0), index: finger(1) };
}

export type Hand = Awaited<ReturnType<typeof hand>>;

/** Time stands still but for the fingers' own, so each touch lasts as long as the story says. */
export const withHand = (page: Page, story: (hand: Hand) => Promise<void>) =>
  withTimeStopped(page, async () => story(await hand(page)));
