import type { Page } from '@playwright/test';

import { PIN } from './launch';

/** What `job` costs: the times the PIN is entered, and every other finger that lands. */
export async function effortOf(page: Page, job: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const seen = { digits: 0, touches: 0 };
    const isDigit = ({ target }: Event) => (target as Element).closest('[data-testid^=key-]');
    addEventListener('touchstart', (event) => seen[isDigit(event) ? 'digits' : 'touches']++, true);
    return seen;
  });
  await job();
  const { digits, touches } = await counter.jsonValue();
  return { touches, pins: digits / PIN.length };
}
