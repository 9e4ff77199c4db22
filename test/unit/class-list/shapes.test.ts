import { newPupils, read } from './read';

const PUPILS = [
  ['LE GOFF', 'Marie-Lou'],
  ["D'ARCY", 'Noé'],
  ['TRẦN', 'Văn An'],
] as const;

const list = (row: (family: string, given: string, rank: number) => string, end = '\n') =>
  PUPILS.map(([family, given], index) => row(family, given, index + 1)).join(end);
const inClass = (className: string) =>
  PUPILS.map((pupil) => ({ name: pupil.join(' '), className }));
const names = (text: string) => newPupils(text).map(({ name }) => name);

const ONE_A_LINE = list((f, g) => `${f} ${g}`);
const TWO_COLUMNS = list((f, g) => `${f}\t${g}`);

describe('a list that names no class takes the typed one', () => {
  it.each(
    Object.entries({
      'a name a line': ONE_A_LINE,
      'Windows line ends and a byte-order mark': `\uFEFF${list((f, g) => `"${f}";"${g}"`, '\r\n')}`,
      'old Mac line ends': list((f, g) => `${f} ${g}`, '\r'),
      'separate accents and no-break spaces': list((f, g) => `${f}\u00A0${g} `).normalize('NFD'),
      'numbers and empty lines': list((f, g, n) => ` ${n}.  ${f} ${g}`, '\n\n'),
      'numbers in brackets': list((f, g, n) => `${n})${f} ${g}`),
      'bare numbers': list((f, g, n) => `${n} ${f} ${g}`),
      "a word processor's numbers": list((f, g, n) => `${n}.\t${f}, ${g}`),
      bullets: list((f, g) => `• ${f} ${g}`),
      'bold names from a chat': list((f, g) => `- **${f} ${g}**`),
      'two columns': TWO_COLUMNS,
      'given names first': list((f, g) => `${g};${f}`),
      'a date between the names': list((f, g) => `${f};07/05/2014;${g}`),
      'spaces before quotes': list((f, g) => `"${f}", "${g}"`),
      'bars around the cells': list((f, g) => `| ${f} | ${g} |`),
      'other columns and no header': list((f, g, n) => `${n};F;${f} ${g};Latin;Externe`),
      'a French header': `Prénom(s) de l'élève;NOM DE FAMILLE\n${list((f, g) => `${g};${f}`)}`,
      'an English header': `id,first_name,LastName\n${list((f, g) => `x,${g},${f}`)}`,
      '"Name" beside "Surname"': `Name,Surname\n${list((f, g) => `${g},${f}`)}`,
      '"Name" beside "First name"': `Name\tFirst name\n${TWO_COLUMNS}`,
      'one header for both names': `Nom et prénom\n${ONE_A_LINE}`,
      "a parent's name": `Nom du responsable;Élève\n${list((f, g) => `ROY Luc;${f} ${g}`)}`,
      'a header on each page': list((f, g) => `Élève;Sexe\n${f} ${g};F`),
      'an unknown word for the name': `Apprenant;Classe\n${list((f, g) => `${f} ${g};`)}`,
      'a role on every row': `Nom;Prénom;Profil\n${list((f, g) => `${f};${g};Élève`)}`,
      'a role on every row and no header': list((f, g) => `${f},${g},Student`),
      'an empty class column': `Élèves;Classe;Options\n${list((f, g) => `${f} ${g};;A, B, C`)}`,
      'a title above the header': `Mardi, salle 2\n\t\nNom\tPrénom\n${TWO_COLUMNS}\n\t\n`,
      'a title above bare names': `Liste des élèves\n${ONE_A_LINE}`,
      'any title above a table': `Mardi matin\n${TWO_COLUMNS}`,
      'any title above numbers': `Mardi matin\n${list((f, g, n) => `${n}. ${f} ${g}`)}`,
      'any title set apart': `Mardi matin\n\n${ONE_A_LINE}`,
      'a count below': `${ONE_A_LINE}\n3 élèves`,
      'export details': `sep=;\n# Source: vie scolaire\n${list((f, g) => `${f};${g}`)}`,
      'line breaks in cells': `Élève;"Adresse\npostale"\n${list((f, g) => `${f} ${g};"2 rue Haute\nBrest"`)}`,
    }),
  )('%s', (_, text) => {
    expect(newPupils(text, '5A')).toEqual(inClass('5A'));
  });
});

describe("the list's class wins", () => {
  it.each(['Classe', 'CLASS', 'Division', 'Classe de rattachement'])('under "%s"', (label) => {
    const text = `${label};Élève\n${list((f, g) => `Ulis;${f} ${g}`)}`;
    expect(newPupils(text, '5A')).toEqual(inClass('Ulis'));
  });

  it.each(['3C', '3 C', '6ème 2', '3°4', '2nde 10', '1STMG2', 'TG3', 'Terminale B', 'Year 7'])(
    '%s with no header, first or last',
    (name) => {
      const [first, last] = [
        list((f, g) => `${name};${f};${g}`),
        list((f, g) => `${f} ${g};${name}`),
      ];
      expect(newPupils(first, '5A')).toEqual(inClass(name));
      expect(newPupils(last, '5A')).toEqual(inClass(name));
    },
  );

  it('in each of two lists pasted together', () => {
    const text = 'Nom;Prénom;Classe\nROY;Lina;3C\n\nClass,First name,Last name\n6A,Sam,Webb';
    expect(newPupils(text)).toEqual([
      { name: 'ROY Lina', className: '3C' },
      { name: 'Webb Sam', className: '6A' },
    ]);
  });
});

describe('private data', () => {
  it.each([
    '07/05/2014',
    '7.5.14',
    '2014-05-07',
    '2014-05-07T00:00:00Z',
    '1er août 2014',
    '7\u00A0févr.\u00A02014',
    '07-May-14',
    'May 7, 2014',
    'lina.roy@example.org',
    '<lina@example.org>',
    '081234567AB',
  ])('%s stays out of the name and the class', (secret) => {
    for (const text of [
      `Roy Lina,${secret}`,
      `${secret}\tRoy\tLina`,
      `Roy Lina ${secret}`,
      `Roy Lina (${secret})`,
      `Roy Lina née le ${secret} à Brest`,
      `Nom;Prénom;Classe\nRoy Lina;${secret};${secret}`,
    ]) {
      expect(newPupils(text, '5A')).toEqual([{ name: 'Roy Lina', className: '5A' }]);
    }
  });

  it('is not shown on an unusable line either', () => {
    expect(read('12;lina@example.org')).toEqual([{ line: 1, name: '12 · …', status: 'noName' }]);
  });
});

describe('a stray quote swallows nobody', () => {
  it.each([
    '"ROY Lina\nWEBB Sam\nKAYA Elif',
    '"ROY Lina\nWEBB Sam\nKAYA Elif"',
    'ROY;"Lina\nWEBB;Sam"\nKAYA;Elif',
    '"ROY";"Lina\n"WEBB";"Sam"\n"KAYA";"Elif"',
  ])('%j', (text) => {
    expect(names(text)).toEqual(['ROY Lina', 'WEBB Sam', 'KAYA Elif']);
  });
});

describe('one pupil unlike the others is still a pupil', () => {
  it.each([
    ['no capitals', 'Roy Lina\n\nWEBB Sam\n\nKAYA Elif', ['Roy Lina', 'WEBB Sam', 'KAYA Elif']],
    ['initials', 'Roy,Lina\nWebb,AJ\nKaya,Elif', ['Roy Lina', 'Webb AJ', 'Kaya Elif']],
    ['a name like a label', 'Surname,Forename\nPlayer,Sam\nRoy,Lina', ['Player Sam', 'Roy Lina']],
  ])('%s', (_, text, expected) => {
    expect(names(text)).toEqual(expected);
  });
});

it('keeps unusual names as they are', () => {
  const unusual = [
    ...['Lina', 'Pupil 12', 'Test Pupil', 'Élève 3', 'LIST Ana', 'PAGE Tom', 'NOM Dara'],
    ...['Roy Lina (2)', 'Sam "Ace" Webb', "O'Neil", 'ليلى حسن', '王芳', 'Zoé 🏓'],
    ...['<b>x</b>', '{{count}}', '$t(x)', '__proto__'],
  ];
  expect(names(unusual.join('\n'))).toEqual(unusual);
});
