import fc from 'fast-check';
import Papa from 'papaparse';

import { classFault, nameFault } from '@/rules/players';

import { asPlayer, newPupils, read } from './read';

const RUNS = { seed: 11, numRuns: 200 };

const HEADER = ['Nom', 'Prénom', 'Classe', 'Né(e) le', 'E-mail', 'Remarque'] as const;
const record = fc.record({
  Nom: fc.constantFrom('ROY', 'Le Goff', "D'ARCY", 'TRẦN', 'Kaya-Webb'),
  Prénom: fc.constantFrom('Lina', 'NOÉ', 'Marie-Lou', 'Văn An'),
  Classe: fc.constantFrom('', '3C', '6ème 2'),
  'Né(e) le': fc.constantFrom('', '07/05/2014', 'May 7, 2014'),
  'E-mail': fc.constantFrom('', 'lina@example.org'),
  Remarque: fc.constantFrom('', 'latin, grec', 'a; b', 'dit "Lou"', 'asthme\nlunettes'),
});

const SCRAPS = ['ROY', 'Lina', 'Nom', 'Classe', '4B', '1.', '07/05/2014', 'a@example.org', '🏓'];
const jumble = (...extra: string[]) =>
  fc
    .array(fc.constantFrom(...SCRAPS, ...extra, ...' \t;,\n\n'), { maxLength: 60, size: 'max' })
    .map((scraps) => scraps.join(''));

it('reads a table whatever its column order, delimiter, quoting and line ends', () => {
  const format = fc.record({
    delimiter: fc.constantFrom('\t', ';', ','),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
  });
  const order = fc.shuffledSubarray([...HEADER], { minLength: HEADER.length });
  fc.assert(
    fc.property(fc.array(record), order, format, (records, header, config) => {
      const rows = records.map((each) => header.map((label) => each[label]));
      const [, ...lines] = read(Papa.unparse([header, ...rows], config), '5A');
      expect(lines.map(({ name, className }) => [name, className])).toEqual(
        records.map((each) => [`${each.Nom} ${each.Prénom}`, each.Classe || '5A']),
      );
    }),
    RUNS,
  );
});

it('accounts for every line that holds anything', () => {
  fc.assert(
    fc.property(jumble(), (text) => {
      const filled = text.split('\n').flatMap((line, n) => (/[^\s;,]/.test(line) ? [n + 1] : []));
      expect(read(text).map(({ line }) => line)).toEqual(expect.arrayContaining(filled));
    }),
    RUNS,
  );
});

it('offers only valid pupils with nothing private, and nobody on a second paste', () => {
  fc.assert(
    fc.property(jumble('"'), (text) => {
      const pupils = newPupils(text, '5A');
      for (const { name, className = '' } of pupils) {
        expect(nameFault(name) ?? classFault(className)).toBeUndefined();
        expect(name + className).not.toMatch(/@|05\/20/);
      }
      expect(newPupils(text, '5A', pupils.map(asPlayer))).toEqual([]);
    }),
    RUNS,
  );
});
