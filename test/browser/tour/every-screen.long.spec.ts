import { LANGUAGES } from '@/rules/language';
import { expect, FEEDBACK_URL, test } from '@/test/browser/support/fixtures';

import { inspect } from './inspection';
import { TOURS } from './tours';

const SIZES = [
  [320, 568],
  [390, 844],
  [844, 390],
  [768, 1024],
  [1024, 768],
] as const;

const DISPLAYS = SIZES.flatMap(([width, height]) =>
  LANGUAGES.flatMap((language) =>
    [1, 1.5].map((textScale) => ({ width, height, language, textScale })),
  ),
);

/** The tightest layout and a wide one. */
const WITH_AXE = ['320 fr 1', '1024 en 1'];

for (const display of DISPLAYS) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name} contacts nobody and fits ${display.width}x${display.height} in ${display.language} with text at ${display.textScale * 100} %`, async ({
      page,
      site,
    }) => {
      const foreign = new Set<string>();
      page.on('request', (request) => {
        if (new URL(request.url()).origin !== site)
          foreign.add(`${request.method()} ${request.url()}`);
      });
      const withAxe = WITH_AXE.includes(
        `${display.width} ${display.language} ${display.textScale}`,
      );
      await tour(await inspect(page, { ...display, withAxe }));
      foreign.delete(`POST ${FEEDBACK_URL}/feedback`);
      expect([...foreign]).toEqual([]);
    });
  }
}
