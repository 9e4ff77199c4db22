import { expect, FEEDBACK_URL, test } from '@/test/browser/support/fixtures';

import { inspect } from './inspection';
import { TOURS } from './tours';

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

    await tour(await inspect(page, { ...SMALL_FRENCH_PHONE, withAxe: true }));

    foreign.delete(`POST ${FEEDBACK_URL}/feedback`);
    expect([...foreign]).toEqual([]);
  });
}
