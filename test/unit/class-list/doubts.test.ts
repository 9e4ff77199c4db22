import { doubts, preview, ticked } from './read';

const PUPILS = 'ROY Lina\nWEBB Sam\nKAYA Elif';
const SURE = [undefined, undefined, undefined];

it('keeps every line in view, under its pasted number', () => {
  const text = 'Rentrée\n\nNom;Prénom\nWEBB;Sam\nROY;"Lina\nRose"\nKAYA;Elif\n;\nTotal;3';
  expect(preview(text).rows).toMatchObject([
    { line: 1, name: 'Rentrée', doubt: 'heading', ticked: false, canTick: true },
    { line: 4, name: 'WEBB Sam', ticked: true },
    { line: 5, name: 'ROY Lina Rose', ticked: true },
    { line: 7, name: 'KAYA Elif', ticked: true },
    { line: 9, doubt: 'summary', ticked: false },
  ]);
});

it.each([
  ['Moyenne 12,5', 'summary'],
  ['3 élèves', 'summary'],
  ['Imprimé le 05/10/2026', 'footer'],
  ['Page 2', 'footer'],
  ['Remplaçants :', 'heading'],
  ['Hugo', 'incomplete'],
  ['Mme Garnier', 'notAName'],
  [`${'W'.repeat(38)} Al`, 'nameTooLong'],
])('doubts %p as %s', (line, doubt) => {
  expect(doubts(`${PUPILS}\n${line}`)).toEqual([...SURE, doubt]);
});

it('shows a name that hides in a title', () => {
  const { rows } = preview(`${PUPILS}\nNouveau : BLANC Hugo 07/05/2014`);
  expect(rows.at(-1)).toMatchObject({ name: 'Nouveau : BLANC Hugo', doubt: 'heading' });
});

it('shows a header that may be a pupil', () => {
  const text = 'ROY Lina;inconnue\nWEBB Sam;07/05/2014\nKAYA Elif;08/05/2014';
  expect(preview(text).rows[0]).toMatchObject({ name: 'ROY Lina', doubt: 'heading' });
});

it('doubts a row that lacks two cells that the others have, but not one', () => {
  const others = 'ROY Lina;F;07/05/2014\nWEBB Sam;M;08/05/2014\nKAYA Elif;F;09/05/2014';
  expect(doubts(`${others}\nCOMPTE Essai;;`)).toEqual([...SURE, 'incomplete']);
  expect(doubts(`${others}\nBLANC Hugo;M;`)).toEqual([...SURE, undefined]);
});

it.each(['DE LA MOTTE\nAnne-Laure', 'DE LA MOTTE Anne-\nLaure'])('flags the wrapped %j', (name) => {
  expect(preview(`${PUPILS}\n${name}`).rows.slice(3)).toMatchObject([
    { name: 'DE LA MOTTE Anne-Laure', doubt: 'wrapped' },
    { doubt: 'wrapped' },
  ]);
});

describe('a title', () => {
  const classesUnder = (title: string, typedClass = '') =>
    ticked(`${title}\nROY Iris\nMARTIN Zoé`, { typedClass }).map(({ className }) => className);

  it.each([
    ['Classe 4B', '4B'],
    ['Liste des élèves de la classe de 6ème 2 (EPS)', '6ème 2'],
    ['CLASSE : 3°4', '3°4'],
    ['Class 7-A register', '7-A'],
    ['Classe 4B 2026-2027', '4B'],
    ['4 B', '4 B'],
    ['Classe : Les Lynx', 'Les Lynx'],
    ['Classe :\t1ère 12', '1ère 12'],
    ['Voici mes 5e3 :', '5e3'],
    ['EPS, 2ème trimestre, 8h, salle 1B', undefined],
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
