import fc from 'fast-check';

import { alphabetically, tidy } from '@/rules/text';
import { forAll } from '@/test/unit/support/properties';

it.each([
  ['spaces', '  Zoé \t\n\u00a0Roy '],
  ['a loose accent', 'Zoe\u0301 Roy'],
  ['invisible marks', '\ufeffZo\u00adé\u0000 \u202eRoy\u200b'],
])('tidies %s', (_, typed) => {
  expect(tidy(typed)).toBe('Zoé Roy');
});

it.each([
  '<b>x</b>',
  '{{count}}',
  '$t(x)',
  '__proto__',
  "O'Neil",
  'نور',
  'علی\u200cرضا',
  '👩\u200d🏫',
])('leaves %s as it is', (name) => {
  expect(tidy(name)).toBe(name);
});

it('finds nothing more to tidy a second time', () => {
  forAll(fc.string({ unit: fc.constantFrom(...'e é\t\u0301\u200b\u200d\u0085🏓') }), (text) => {
    expect(tidy(tidy(text))).toBe(tidy(text));
  });
});

it.each([
  ['case and accents', ['adam', 'Élise', 'EMMA', 'Zoé']],
  ['strokes and ligatures', ['Đặng', 'Eva', 'Łucja', 'Mia', 'Œdipe', 'Olga', 'Øyvind', 'Paul']],
  ['numbers', ['2nde 2', '2nde 10', '4B', '10A']],
])('sorts names whatever their %s', (_, sorted) => {
  expect(alphabetically(sorted.toReversed(), (name) => name)).toEqual(sorted);
});
