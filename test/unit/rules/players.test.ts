import { classesAmong, classFault, classNames, matchClass, NO_CLASS } from '@/rules/class-names';
import { hasNamesake, nameFault, sortedByName } from '@/rules/players';
import { pupil } from '@/test/unit/support/play';

it.each(['', '  ', '\u200b\t', '\u200d', '\u200c \u200c'])('finds the name %j blank', (name) => {
  expect(nameFault(name)).toBe('blank');
});

it.each(['W', '🏓', 'e\u0301'])(
  'takes 40 of %p in a name and 20 in a class, and no more',
  (letter) => {
    expect([40, 41].map((n) => nameFault(` ${letter.repeat(n)} `))).toEqual([undefined, 'tooLong']);
    expect([20, 21].map((n) => classFault(letter.repeat(n)))).toEqual([undefined, 'tooLong']);
  },
);

it.each([
  ['4b', '4B'],
  [' 4 B ', '4B'],
  [' 5  c', '5 c'],
  [' ', undefined],
])('takes the class %p as %p when 4B exists', (typed, className) => {
  expect(matchClass(typed, ['3A', '4B'])).toBe(className);
});

it('lists each class once, with numbers in their order', () => {
  const players = ['10A', '4B', undefined, '4A', '4B'].map((className) => pupil('Zoé', className));
  expect(classNames(players)).toEqual(['4A', '4B', '10A']);
});

it('lists "No class" last, and only if someone has none', () => {
  expect(classesAmong([pupil('Zoé'), pupil('Hugo', '4B')])).toEqual(['4B', NO_CLASS]);
  expect(classesAmong([pupil('Hugo', '4B')])).toEqual(['4B']);
});

it('sorts names whatever their accents and case', () => {
  const players = ['Zoé', 'Fatou', 'Élise', 'adam'].map((name) => pupil(name));
  expect(sortedByName(players).map(({ name }) => name)).toEqual(['adam', 'Élise', 'Fatou', 'Zoé']);
});

describe('a namesake', () => {
  const known = pupil("Léa O'Neil", '4B');

  it('is found whatever the case, spacing or apostrophe', () => {
    expect(hasNamesake({ name: ' LÉA  o’neil', className: '4 b' }, [known])).toBe(true);
  });

  it('is found whatever the accents or the order of the words', () => {
    expect(hasNamesake({ name: "O'NEIL Lea", className: '4B' }, [known])).toBe(true);
  });

  it('is not somebody in another class, or deleted', () => {
    expect(hasNamesake({ name: known.name }, [known])).toBe(false);
    expect(hasNamesake(known, [{ ...known, deleted: true }])).toBe(false);
  });
});
