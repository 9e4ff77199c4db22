import AxeBuilder from '@axe-core/playwright';
import type { Page, ViewportSize } from '@playwright/test';

import { createTranslator } from '@/i18n/translator';
import type { Language } from '@/rules/language';
import { untilTouchable } from '@/test/browser/support/actions';
import { expect } from '@/test/browser/support/fixtures';

import { brokenWords, layoutFaults } from './layout';
import type { Visit } from './visit';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

interface Display extends ViewportSize {
  language: Language;
  textScale?: number;
  withAxe?: boolean;
}

async function axeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_22_AA)
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** A visit that checks the layout at each stop. With SCREENSHOTS set, it leaves pictures there. */
export async function inspect(
  page: Page,
  { width, height, language, textScale = 1, withAxe }: Display,
): Promise<Visit> {
  await page.setViewportSize({ width, height });
  await page.addInitScript(
    (code) => Object.defineProperty(navigator, 'language', { value: code }),
    language,
  );
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });

  async function stop(name: string) {
    await untilTouchable(page);
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 30))),
    );
    expect.soft([...(await layoutFaults(page)), ...(await brokenWords(page))], name).toEqual([]);
    if (withAxe) expect.soft(await axeViolations(page), name).toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/${width}x${height}-${language}-${textScale}/${name}.png`,
      });
  }

  return { page, language, t: createTranslator(language).t, stop };
}
