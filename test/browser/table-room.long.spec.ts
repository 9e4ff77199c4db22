import { SCORER_TYPES } from '@/rules/scorers';

import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { buttonsWhereTheTableWas, nameOf, tableAt } from './support/room';

const NAMES = [
  'RAKOTOMALALA Emma',
  'DUBOIS-MARTIN Jean-Baptiste',
  'NGUYEN Éloïse',
  'BENALI Mohamed',
];
const players = NAMES.map((name) => ({ name, className: '4B' }));
const [player, opponent] = NAMES;

const UPRIGHT = [
  [320, 568],
  [360, 648],
  [375, 667],
  [390, 844],
  [430, 932],
  [600, 960],
  [768, 1024],
  [820, 1180],
] as const;
const SIZES = UPRIGHT.flatMap(([width, height]) => [
  { width, height },
  { width: height, height: width },
]);

/** The heights leave out the system bars. */
const PROMISES = [
  { width: 360, fromHeight: 648, table: 250 },
  { width: 393, fromHeight: 759, table: 285 },
];

for (const language of ['en', 'fr'] as const) {
  for (const scorer of SCORER_TYPES) {
    const school = { players, table: NAMES, settings: { language } };

    test(`a taller phone never gives ${scorer} a smaller table, in ${language}`, async ({
      page,
    }) => {
      await launch(page, '/', { ...school, open: { scorer, player, opponent } });
      for (const { width, fromHeight, table } of PROMISES) {
        let atLeast = table;
        for (let height = fromHeight; height <= 960; height += 12) {
          const size = { width, height };
          const measured = (await tableAt(page, size)).width;
          expect(measured, nameOf(size)).toBeGreaterThanOrEqual(atLeast);
          atLeast = measured;
        }
      }
    });

    for (const [who, opponentBalls] of Object.entries({ 'one player': undefined, both: [] })) {
      test(`no size puts Save where the ${scorer} table was: ${who}, ${language}`, async ({
        page,
      }) => {
        await launch(page, '/', { ...school, open: { scorer, player, opponent, opponentBalls } });
        expect(await buttonsWhereTheTableWas(page, SIZES)).toEqual([]);
      });
    }
  }
}
