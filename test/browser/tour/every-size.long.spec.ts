import { LANGUAGES } from '@/rules/language';
import { test } from '@/test/browser/support/fixtures';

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

for (const display of DISPLAYS) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name} fits ${display.width}x${display.height} in ${display.language} with text at ${display.textScale * 100} %`, async ({
      page,
    }) => {
      // The quick tests run axe on the narrow layout.
      const withAxe =
        display.width === 1024 && display.language === 'en' && display.textScale === 1;
      await tour(await inspect(page, { ...display, withAxe }));
    });
  }
}
