import { expect, type Page } from '@playwright/test';

import { find } from './actions';

export const row = (page: Page, id: string, words: string) =>
  find(page, id).filter({ hasText: words });

function wordsOf(rows: Element[]) {
  const spoken = (node: Node): string[] => {
    if (!(node instanceof Element)) return [node.textContent ?? ''];
    return node.ariaHidden === 'true' ? [] : [...node.childNodes].flatMap(spoken);
  };
  return rows.map((one) => spoken(one).join(' ').replace(/\s+/g, ' ').trim());
}

/** Checks every row with this test id, in order, leaving out avatars and icons. */
export async function expectRows(page: Page, id: string, rows: (string | RegExp)[]) {
  await expect
    .poll(() => find(page, id).evaluateAll(wordsOf), { intervals: [50] })
    .toEqual(rows.map((one) => (typeof one === 'string' ? one : expect.stringMatching(one))));
}
