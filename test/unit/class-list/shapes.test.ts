import { names, preview, ticked } from './read';

const PUPILS = [
  ['LE GOFF', 'Marie-Lou'],
  ["D'ARCY", 'Noé'],
  ['TRẦN', 'Văn An'],
] as const;

const list = (row: (family: string, given: string, rank: number) => string, end = '\n') =>
  PUPILS.map(([family, given], index) => row(family, given, index + 1)).join(end);
const inClass = (className: string) =>
  PUPILS.map((pupil) => ({ name: pupil.join(' '), className }));
const NOTES = ['Genou fragile', 'Joue en club', 'Timide'];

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
      "a word processor's bullets": list((f, g) => `\uF0A7\t${f} ${g}`),
      'a Markdown table': `| # | Nom | Prénom |\n|--:|---|---|\n${list((f, g, n) => `| ${n} | ${f} | ${g} |`)}`,
      'columns lined up with spaces': list((f, g, n) => `${n + 8}.`.padEnd(4) + f.padEnd(12) + g),
      'dashes between the cells': list((f, g, n) => `${n} – ${f} – ${g}`),
      'a printout': `Nom Prénom Sexe Régime\n${list((f, g, n) => `${n} ${f} ${g} F 0${n}/05/2014 DP LATIN`)}\nPage 1/1`,
      'a Dutch header': `Voornaam;Naam\n${list((f, g) => `${g};${f}`)}`,
      'a header in an unknown language': `Lp.;Nazwisko;Imię\n${list((f, g, n) => `${n};${f};${g}`)}`,
      'logins under "name"': `name;longName;foreName\n${list((f, g, n) => `${'Abc'.repeat(n)};${f};${g}`)}`,
      'logins and no header': list((f, g, n) => `${'abc'.repeat(n)};${f};${g}`),
      'one heading over both names': `Pupil\n${list((f, g) => `${f}, ${g}`)}`,
      'second given names': `Prénom 2;Prénom 1;Nom\n${list((f, g) => `Claude;${g};${f}`)}`,
      'the same town on every row': list((f, g) => `Brest;${f};${g}`),
      'notes before the names': list((f, g, n) => `${NOTES[n - 1]};${f};${g}`),
      'notes on every row': list((f, g, n) => `${f} ${g}\t${NOTES[n - 1]}`),
      'notes with no column': list(
        (f, g, n) => `${f} ${g} ${['(PAI)', '- genou', 'inapte'][n - 1]}`,
      ),
      'a teacher and no header': list((f, g, n) => `${f} ${g}\t${n > 2 ? 'BLANC Eve' : 'ROY Luc'}`),
      'a team before the names': list((f, g, n) => `${n > 2 ? 'Rouge' : 'Bleu'};${f};${g}`),
      'parents and no header': list((f, g) => `${f} ${g}\t${f} Claude`),
      'marks and their mean': `${list((f, g, n) => `${f} ${g};${n > 1 ? '12,5;9' : ';'}`)}\nMoyenne;12,5;9`,
      'a class on one line': list((f, g) => `${f} ${g}`, '; '),
      'a line that lost its line breaks': list((f, g) => `${f} ${g}`, ' '),
      "an e-mail's recipients": list((f, g, n) => `"${f} ${g}" <p${n}@example.org>`, ', '),
      'a sentence': `Salut, les présents : ${list((f, g) => `${f} ${g}`, ' et ')}. Merci !`,
      'a signed message': `Bonjour Claire,\n\n${ONE_A_LINE}\n\nCordialement,\nGARNIER Sophie`,
      "a chat's time stamps": list((f, g) => `[05/10/2026 08:02] Paul Henry: ${f} ${g}`),
      "a web page's members": list((f, g, n) => `XY\n${f} ${g}\np${n}@example.org\nMembre`),
      'line breaks in cells': `Élève;"Adresse\npostale"\n${list((f, g) => `${f} ${g};"2 rue Haute\nBrest"`)}`,
    }),
  )('%s', (_, text) => {
    expect(ticked(text, { typedClass: '5A' })).toEqual(inClass('5A'));
  });
});

describe('a list gives its class', () => {
  it.each(['Classe', 'CLASS', 'Division', 'Classe de rattachement'])('under "%s"', (label) => {
    const text = `${label};Élève\n${list((f, g) => `Ulis;${f} ${g}`)}`;
    expect(ticked(text)).toEqual(inClass('Ulis'));
  });

  it.each(['3C', '3 C', '6ème 2', '3°4', '2nde 10', '1STMG2', 'TG3', 'Terminale B', 'Year 7'])(
    '%s with no header, first or last',
    (name) => {
      const [first, last] = [
        list((f, g) => `${name};${f};${g}`),
        list((f, g) => `${f} ${g};${name}`),
      ];
      expect(ticked(first)).toEqual(inClass(name));
      expect(ticked(last)).toEqual(inClass(name));
    },
  );

  it('from a group, when "Classe" holds only the level', () => {
    const text = `Classe;Groupe;Élève\n${list((f, g) => `2;204;${f} ${g}`)}`;
    expect(ticked(text)).toEqual(inClass('204'));
  });

  it('on the lines of a printout', () => {
    expect(ticked(list((f, g) => `${f} ${g} 6ème 2 07/05/2014`))).toEqual(inClass('6ème 2'));
  });

  it('above each column of pupils', () => {
    expect(ticked('3A\t3B\nROY Lina\tWEBB Sam')).toEqual([
      { name: 'ROY Lina', className: '3A' },
      { name: 'WEBB Sam', className: '3B' },
    ]);
  });

  it('in each of two lists pasted together', () => {
    const text = 'Nom;Prénom;Classe\nROY;Lina;3C\n\nClass,First name,Last name\n6A,Sam,Webb';
    expect(ticked(text)).toEqual([
      { name: 'ROY Lina', className: '3C' },
      { name: 'Webb Sam', className: '6A' },
    ]);
  });
});

describe('several pupils a line', () => {
  it.each([
    'ROY Lina\tWEBB Sam\nKAYA Elif\t',
    '1;ROY;Lina;;3;WEBB;Sam\n2;KAYA;Elif;;;;',
    '1 ROY Lina F 3 WEBB Sam M\n2 KAYA Elif F',
    'Table 1 : ROY Lina, WEBB Sam\nKAYA Elif',
  ])('%j', (text) => {
    expect(names(text)).toEqual(['ROY Lina', 'WEBB Sam', 'KAYA Elif']);
  });
});

describe('names need no capital surname', () => {
  it.each([
    ['ROY LINA\tGENOU FRAGILE\nWEBB SAM\t\nKAYA ELIF\t', ['ROY LINA', 'WEBB SAM', 'KAYA ELIF']],
    ['lina roy;genou fragile\nsam webb;grand timide', ['lina roy', 'sam webb']],
    ['roy;lina\nle goff;sam', ['roy lina', 'le goff sam']],
    ['Lina, Sam, Elif', ['Lina', 'Sam', 'Elif']],
    ['Lina\nSam\nLucas M\nLucas B. - Gaucher', ['Lina', 'Sam', 'Lucas M', 'Lucas B.']],
    ['山田\t太郎\n林\t花子', ['山田 太郎', '林 花子']],
    ['王芳、李明、张伟', ['王芳', '李明', '张伟']],
    ['Имя;Фамилия\nАнна;Смирнова', ['Смирнова Анна']],
  ])('%j', (text, expected) => {
    expect(names(text)).toEqual(expected);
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
      expect(ticked(text, { typedClass: '5A' })).toEqual([{ name: 'Roy Lina', className: '5A' }]);
    }
  });

  it('is not shown on an unusable line either', () => {
    expect(preview('12;lina@example.org').rows).toMatchObject([{ name: '', doubt: 'notAName' }]);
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
    ['a name like a sex', 'FILLE;Sam\nROY;Lina', ['FILLE Sam', 'ROY Lina']],
    ['a name like a greeting', 'BONJOUR Sam\nROY Lina', ['BONJOUR Sam', 'ROY Lina']],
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
