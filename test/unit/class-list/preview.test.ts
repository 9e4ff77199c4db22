import { MAX_LIST_LINES, previewClassList } from '@/rules/class-list/preview';

import { asPlayer, newPupils, read } from './read';

const LINA = asPlayer({ name: 'ROY Lina', className: '4B' });

it('says what becomes of each line, under its pasted number', () => {
  const text = [
    'Rentrée',
    '',
    'Nom;Prénom;Classe',
    'WEBB;Sam;4B',
    'roy;lina;4b',
    'Webb;SAM;4 B',
    'WEBB;Sam;3A',
    ';;',
    ';;4B',
    `${'W'.repeat(39)};Al;4B`,
    `KAYA;Elif;${'C'.repeat(21)}`,
  ].join('\n');

  expect(read(text, '', [LINA])).toEqual([
    { line: 1, name: 'Rentrée', status: 'heading' },
    { line: 3, name: 'Nom · Prénom · Classe', status: 'heading' },
    { line: 4, name: 'WEBB Sam', className: '4B', status: 'new' },
    { line: 5, name: 'roy lina', className: '4B', status: 'present' },
    { line: 6, name: 'Webb SAM', className: '4B', status: 'repeated' },
    { line: 7, name: 'WEBB Sam', className: '3A', status: 'new' },
    { line: 9, name: '4B', className: '4B', status: 'noName' },
    { line: 10, name: `${'W'.repeat(39)} …`, className: '4B', status: 'nameTooLong' },
    { line: 11, name: 'KAYA Elif', className: 'C'.repeat(21), status: 'classTooLong' },
  ]);
});

it('numbers a row that spans lines by its first', () => {
  const lines = read('ROY Lina;"2 rue Haute\nBrest"\nWEBB Sam;Caen');
  expect(lines.map(({ line }) => line)).toEqual([1, 3]);
});

it('does not take the first pupil alone from a class written on one line', () => {
  const lines = read('ROY Lina, WEBB Sam, KAYA Elif, LE GOFF Marie-Lou');
  expect(lines.map(({ status }) => status)).toEqual(['nameTooLong']);
});

it('has no line for blank text', () => {
  expect(read(' \n\t\n')).toEqual([]);
});

it('keeps whole a name and a class of the greatest length', () => {
  const longest = { name: '𠮷'.repeat(40), className: 'C'.repeat(20) };
  expect(newPupils(longest.name, longest.className)).toEqual([longest]);
});

it('adds again a pupil who was deleted', () => {
  expect(newPupils('ROY Lina', '4B', [{ ...LINA, deleted: true }])).toHaveLength(1);
});

it.each(['4b', ' 4 B '])('joins the typed class %j to a known 4B', (typed) => {
  expect(newPupils('WEBB Sam', typed, [LINA])).toEqual([{ name: 'WEBB Sam', className: '4B' }]);
});

it('gives a new class one spelling', () => {
  const pupils = newPupils('ROY Lina;3A\nWEBB Sam;3 a\nKAYA Elif', '3a');
  expect(pupils.map(({ className }) => className)).toEqual(['3A', '3A', '3A']);
});

describe('limits', () => {
  const listOf = (length: number) => Array.from({ length }, (_, n) => `Pupil ${n}\n`).join('');

  it('reads 2,000 lines and refuses one more', () => {
    expect(newPupils(listOf(MAX_LIST_LINES))).toHaveLength(2000);
    expect(previewClassList(listOf(MAX_LIST_LINES + 1), '', [])).toEqual({ refused: 'tooLong' });
  });

  it('refuses one endless line', () => {
    expect(previewClassList('a'.repeat(1_000_001), '', [])).toEqual({ refused: 'tooLong' });
  });
});

describe('a title', () => {
  const classesUnder = (title: string, typed?: string) =>
    newPupils(`${title}\nROY Iris\nMARTIN Zoé`, typed).map(({ className }) => className);

  it.each([
    ['Classe 4B', '4B'],
    ['Liste des élèves de la classe de 6ème 2 (EPS)', '6ème 2'],
    ['CLASSE : 3°4', '3°4'],
    ['Class 7-A register', '7-A'],
    ['Classe 4B 2026-2027', '4B'],
    ['4 B', '4 B'],
    ['Liste de classe 2026-2027', undefined],
    ['Liste de la classe : 28 élèves', undefined],
    ['Classe 4B 28 élèves', '4B'],
  ])('%p gives the class %p', (title, className) => {
    expect(classesUnder(title)).toEqual([className, className]);
  });

  it('gives way to the typed class', () => {
    expect(classesUnder('Classe 4B', '3A')).toEqual(['3A', '3A']);
  });

  it('holds until the next one', () => {
    expect(classesUnder('Classe 3A\nBLANC Hugo\n\nClasse 4B')).toEqual(['3A', '4B', '4B']);
  });
});
