import type { Page } from '@playwright/test';

import type { Point } from '@/rules/table';

/** Two fingers that touch the screen independently, which Playwright's own tap cannot do. */
export async function hand(page: Page) {
  const browser = await page.context().newCDPSession(page);

  function finger(id: number) {
    let at = { x: 0, y: 0 };
    async function send(type: 'touchStart' | 'touchMove' | 'touchEnd', point: Point) {
      at = point;
      await browser.send('Input.dispatchTouchEvent', { type, touchPoints: [{ ...point, id }] });
    }
    return {
      down: (point: Point) => send('touchStart', point),
      slide: (point: Point) => send('touchMove', point),
      up: () => send('touchEnd', at),
    };
  }

  return { thumb: finger(0), index: finger(1) };
}
