import { MAX_LINE_LENGTH, MAX_LIST_LINES, readClassList } from '@/rules/class-list/read';

import { names, preview, read } from './read';

it('shows each column that holds anything, with its heading, a sample and its role', () => {
  const list = read('Prénom;Nom;Sortie;Classe;Remarque\n\nLina;ROY;;3A;\nSam;WEBB;;3A;Gaucher\n');
  expect(list.lineCount).toBe(3);
  expect(list.columns).toEqual([
    { heading: 'Prénom', sample: 'Lina', role: 'firstName' },
    { heading: 'Nom', sample: 'ROY', role: 'surname' },
    { heading: 'Classe', sample: '3A', role: 'class' },
    { heading: 'Remarque', sample: 'Gaucher', role: 'ignored' },
  ]);
});

it('finds one column in a plain list', () => {
  expect(read('Classe 3A\nROY Lina\nWEBB Sam').columns).toEqual([
    { sample: 'ROY Lina', role: 'fullName' },
  ]);
});

it('finds nothing in blank text', () => {
  expect(read(' \n\t\n')).toMatchObject({ lineCount: 0, columns: [] });
  expect(preview('')).toEqual({ rows: [], listClasses: [] });
});

describe('limits', () => {
  const listOf = (length: number) => Array.from({ length }, (_, n) => `Pupil ${n}\n`).join('');

  it('reads 2,000 lines', () => {
    expect(names(listOf(MAX_LIST_LINES))).toHaveLength(2000);
  });

  it.each([
    ['one line more', listOf(MAX_LIST_LINES + 1)],
    ['too many pupils on few lines', `${'ROY Lina, '.repeat(100)}\n`.repeat(21)],
    ['too many long lines', `${'a'.repeat(MAX_LINE_LENGTH)}\n`.repeat(200)],
  ])('refuses %s', (_, text) => {
    expect(readClassList(text)).toEqual({ refused: 'tooManyLines' });
  });

  it('names the line that is too long', () => {
    const text = `ROY Lina\ne${'\u0301'.repeat(100_000)}`;
    expect(readClassList(text)).toEqual({ refused: 'lineTooLong', line: 2 });
  });
});
