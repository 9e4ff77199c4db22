import AxeBuilder from '@axe-core/playwright';

import { expect, FEEDBACK_URL, test } from '@/test/browser/support/fixtures';

import { inspect } from './inspection';
import { TOURS } from './tours';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// The tightest fit. The long tests try the other sizes.
const SMALL_FRENCH_PHONE = { width: 320, height: 568, language: 'fr' } as const;

for (const [name, tour] of Object.entries(TOURS)) {
  test(`every screen of ${name} is accessible, fits, and contacts nobody`, async ({
    page,
    site,
  }) => {
    const foreign = new Set<string>();
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== site)
        foreign.add(`${request.method()} ${request.url()}`);
    });
    const visit = await inspect(page, SMALL_FRENCH_PHONE);

    await tour({
      ...visit,
      async stop(screen) {
        await visit.stop(screen);
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .withTags(WCAG_22_AA)
          .analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
            screen,
          )
          .toEqual([]);
      },
    });

    foreign.delete(`POST ${FEEDBACK_URL}/feedback`);
    expect([...foreign]).toEqual([]);
  });
}
