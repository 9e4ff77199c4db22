import fc from 'fast-check';
import Papa from 'papaparse';

import { COLUMN_ROLES } from '@/rules/class-list/columns';
import { classFault } from '@/rules/class-names';
import { nameFault } from '@/rules/players';

import { asPlayer, names, preview, read, ticked } from './read';

const RUNS = { seed: 11, numRuns: 150 };

// No word comes in two columns, so a word tells which column it is from.
const VALUES = {
  Nom: ['ROY', 'LE GOFF', "D'ARCY", 'TRẦN', 'KAYA-WEBB'],
  Prénom: ['Lina', 'Noé', 'Marie-Lou', 'Văn An'],
  Classe: ['', '3C', '6ème 2'],
  'Né(e) le': ['07/05/2014', 'May 7, 2014'],
  'E-mail': ['lina@example.org'],
  Remarque: ['Genou fragile', 'latin, grec', 'x; y', 'dit "Loulou"', 'Gaucher\nTimide'],
};
type Heading = keyof typeof VALUES;
const HEADINGS = Object.keys(VALUES) as Heading[];

const anyRecord = fc
  .tuple(...HEADINGS.map((heading) => fc.constantFrom(...VALUES[heading])))
  .map((cells) => Object.fromEntries(HEADINGS.map((heading, n) => [heading, cells[n]])));
const fullName = (record: Partial<Record<Heading, string>>) => `${record.Nom} ${record.Prénom}`;
const anyRecords = fc.uniqueArray(anyRecord, { selector: fullName, minLength: 1 });

const anyTable = fc
  .record({
    records: anyRecords,
    headings: fc.shuffledSubarray(HEADINGS, { minLength: HEADINGS.length }),
    delimiter: fc.constantFrom('\t', ';', ','),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
  })
  .map(({ records, headings, ...format }) => {
    const rows = records.map((record) => headings.map((heading) => record[heading]));
    const [headed, bare] = [Papa.unparse([headings, ...rows], format), Papa.unparse(rows, format)];
    return { records, headed, bare };
  });

const SCRAPS = ['ROY', 'Lina', 'Nom', 'Classe', '4B', '1.', '07/05/2014', 'a@example.org', '🏓'];
const jumble = (...extra: string[]) =>
  fc
    .array(fc.constantFrom(...SCRAPS, ...extra, ...' \t;,\n\n'), { maxLength: 60, size: 'max' })
    .map((scraps) => scraps.join(''));

it('reads a table whatever its column order, delimiter, quoting and line ends', () => {
  fc.assert(
    fc.property(anyTable, ({ records, headed }) => {
      expect(ticked(headed)).toEqual(
        records.map((each) => ({ name: fullName(each), className: each.Classe || undefined })),
      );
    }),
    RUNS,
  );
});

it('lets no text from an ignored column reach a name, whatever the roles', () => {
  const anyRoles = fc.dictionary(fc.constantFrom(...'012345'), fc.constantFrom(...COLUMN_ROLES));
  const wordsOf = (texts: string[]) => texts.join(' ').match(/[^\s,;"]+/g) ?? [];
  fc.assert(
    fc.property(anyTable, fc.boolean(), anyRoles, ({ headed, bare }, hasHeader, roles) => {
      const text = hasHeader ? headed : bare;
      const ignored = read(text)
        .columns.filter(({ role }, index) => (roles[index] ?? role) === 'ignored')
        .map(({ sample }) => sample);
      const secrets = Object.values(VALUES).filter((values) =>
        values.some((value) => ignored.includes(value.replace('\n', ' ').replace('7,', '7'))),
      );
      const shown = new Set(wordsOf(preview(text, { roles }).rows.map(({ name }) => name)));
      expect(wordsOf(secrets.flat()).filter((word) => shown.has(word))).toEqual([]);
    }),
    RUNS,
  );
});

it('finds the same pupils in a messy list as in a clean one', () => {
  const anyMess = fc.record({
    title: fc.constantFrom('', '\uFEFF', 'Liste des élèves\n\n', 'Bonjour,\nvoici le groupe :\n'),
    marker: fc.constantFrom('', '  ', '12. ', '3) ', '• ', '-\t', '> '),
    between: fc.constantFrom(' ', '\u00A0', '   ', ', ', '\t'),
    after: fc.constantFrom('', ' ', '\t', ' (PAI)', ' 07/05/2014', ' <a@example.org>'),
    end: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    form: fc.constantFrom('NFC', 'NFD'),
  });
  const anyClass = fc.tuple(
    fc.shuffledSubarray(VALUES.Nom, { minLength: 4 }),
    fc.shuffledSubarray(VALUES.Prénom, { minLength: 2 }),
  );
  fc.assert(
    fc.property(anyClass, anyMess, ([surnames, firstNames], mess) => {
      const pupils = firstNames.map((firstName, n) => [surnames[n], firstName]);
      const lines = pupils.map((pupil) => mess.marker + pupil.join(mess.between) + mess.after);
      const text = (mess.title + lines.join(mess.end)).normalize(mess.form);
      expect(names(text)).toEqual(pupils.map((pupil) => pupil.join(' ')));
    }),
    RUNS,
  );
});

it('shows every line that holds a name, unless it is a header', () => {
  fc.assert(
    fc.property(jumble(), (text) => {
      const holdsName = (line: string) => /ROY|Lina/.test(line) && !line.includes('Nom');
      const named = text.split('\n').flatMap((line, n) => (holdsName(line) ? [n + 1] : []));
      expect(preview(text).rows.map(({ line }) => line)).toEqual(expect.arrayContaining(named));
    }),
    RUNS,
  );
});

it('offers only valid pupils with nothing private, and nobody on a second paste', () => {
  fc.assert(
    fc.property(jumble('"'), (text) => {
      for (const { name, className = '', canTick } of preview(text).rows) {
        expect(canTick).toBe(!nameFault(name) && !classFault(className));
        expect(`${name} ${className}`).not.toMatch(/@|05\/20/);
      }
      expect(ticked(text, { players: ticked(text).map(asPlayer) })).toEqual([]);
    }),
    RUNS,
  );
});
