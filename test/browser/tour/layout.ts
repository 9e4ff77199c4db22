import type { Page } from '@playwright/test';

/** What a careful eye would object to on the screen as it stands. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const faults: string[] = [];
    const shown = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter((element) =>
        element.checkVisibility(),
      );
    const report = (fault: string, element: HTMLElement) =>
      faults.push(`${fault}: ${element.ariaLabel ?? element.innerText}`);

    for (const control of shown('button, a, input, textarea, [aria-checked], [role=slider]')) {
      const { width, height, right } = control.getBoundingClientRect();
      if (right > innerWidth + 1 && control.innerText) report('off the screen', control);
      if (Math.min(width, height) < 47.5) report('under 48 points', control);
    }

    for (const text of shown('[dir=auto]:not(input, textarea)')) {
      const box = text.getBoundingClientRect();
      const parent = text.parentElement!.getBoundingClientRect();
      if (text.scrollWidth > text.clientWidth) report('cut', text);
      if (box.left < -1 || box.right > innerWidth + 1) report('off the screen', text);
      if (
        box.left < parent.left - 2 ||
        box.right > parent.right + 2 ||
        box.bottom > parent.bottom + 2
      )
        report('out of its box', text);
    }

    for (const control of shown('[data-testid=undo], [data-testid=table]')) {
      if (control.getBoundingClientRect().bottom > innerHeight + 1)
        report('below the screen', control);
    }
    for (const table of shown('[data-testid=table], [data-testid=table-a]')) {
      if (table.clientWidth < 120) report('too small to aim at', table);
    }
    return faults;
  });
}

/** Words that had to be broken across two lines. */
export function brokenWords(page: Page) {
  return page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      for (const word of node.textContent!.matchAll(/\p{L}{2,}|\d[\d.,\u00a0%]+/gu)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
          broken.push(word[0]);
      }
    }
    return broken;
  });
}
