import { en } from '@/i18n/en';
import { formatsFor } from '@/i18n/formats';
import { fr } from '@/i18n/fr';
import { createTranslator } from '@/i18n/translator';
import { LANGUAGES, type Language } from '@/rules/language';

type Translate = (key: string, values: object) => string;

const PLACEHOLDER = /{{(.*?)}}/g;

const flatten = (tree: object, prefix = ''): [key: string, text: string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const MESSAGES = { en: flatten(en), fr: flatten(fr) };

const placeholdersIn = (language: Language) =>
  Object.fromEntries(
    MESSAGES[language].map(([key, text]) => [key, new Set(text.match(PLACEHOLDER))]),
  );

const translatorFor = (language: Language) => createTranslator(language).t as Translate;

it('has the same keys and placeholders in French and English', () => {
  expect(placeholdersIn('fr')).toEqual(placeholdersIn('en'));
});

describe.each(LANGUAGES)('in %s', (language) => {
  const t = translatorFor(language);
  const messages = MESSAGES[language];

  it('has no empty message', () => {
    expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has a plural for every singular, and the reverse', () => {
    const stems = (suffix: string) =>
      messages.flatMap(([key]) => (key.endsWith(suffix) ? key.slice(0, -suffix.length) : []));
    expect(stems('_one')).toEqual(stems('_other'));
  });

  it.each([
    '{{count}}',
    '{{name}}',
    '{{- name}}',
    '$t(x)',
    '$t(action.ok)',
    '$&',
    "$'",
    '$$',
    '__proto__',
    '<b>x</b>',
    "O'Neil",
    'نور 🏓',
  ])('keeps %s as text in every message that takes a name, a label or an error', (typed) => {
    const taking = messages.filter(([, text]) => /{{(name|label|error)}}/.test(text));
    expect(taking.length).toBeGreaterThan(10);
    for (const [key, text] of taking) {
      const values: Record<string, string> = { name: typed, label: typed, error: typed };
      const expected = text.replace(PLACEHOLDER, (_, name: string) => (values[name] ??= '3'));
      expect(t(key, values)).toBe(expected);
    }
  });
});

describe('plurals', () => {
  const [inEnglish, inFrench] = [translatorFor('en'), translatorFor('fr')];

  it.each([
    ['count.balls', 0, '0 balls', '0 balle'],
    ['count.balls', 1, '1 ball', '1 balle'],
    ['count.balls', 2, '2 balls', '2 balles'],
    ['count.points', 1.5, 'N pts', 'N pt'],
    ['count.points', 2.5, 'N pts', 'N pts'],
    ['count.percentagePoints', 25, 'N percentage points', 'N points de pourcentage'],
  ])('of %s give %p as %p and %p', (key, count, english, french) => {
    const values = { count, value: 'N' };
    expect([inEnglish(key, values), inFrench(key, values)]).toEqual([english, french]);
  });
});

describe('formats', () => {
  const inBoth = (write: (formats: ReturnType<typeof formatsFor>) => string) =>
    [formatsFor('en'), formatsFor('fr')].map(write);

  it.each([
    ['ratio', 50, '50.0\u00a0%', '50,0\u00a0%'],
    ['ratio', 28.8, '28.8\u00a0%', '28,8\u00a0%'],
    ['ratio', 0, '0.0\u00a0%', '0,0\u00a0%'],
    ['percent', 30, '30\u00a0%', '30\u00a0%'],
    ['percent', 33.33, '33.33\u00a0%', '33,33\u00a0%'],
    ['number', 7.5, '7.5', '7,5'],
    ['signed', 6, '+6', '+6'],
    ['signed', -2.5, '−2.5', '−2,5'],
    ['signed', 0, '0', '0'],
    ['clock', 9, '0:09', '0:09'],
    ['clock', 1200, '20:00', '20:00'],
    ['clock', 3600, '1:00:00', '1:00:00'],
    ['clock', 10770, '2:59:30', '2:59:30'],
    ['minutes', 240, '4\u00a0min', '4\u00a0min'],
    ['minutes', 210, '3\u00a0min\u00a030', '3\u00a0min\u00a030'],
  ] as const)('write the %s %p as %p and %p', (name, value, english, french) => {
    expect(inBoth((formats) => formats[name](value))).toEqual([english, french]);
  });

  it('write a dash where there is no ratio', () => {
    expect(inBoth(({ ratio }) => ratio(undefined))).toEqual(['—', '—']);
  });

  it.each([
    ['time', '14:05', '14:05'],
    ['dayAndMonth', '15 Dec', '15 déc.'],
    ['shortDay', '15 Dec 2026', '15 déc. 2026'],
    ['longDay', 'Tuesday 15 December 2026', 'Mardi 15 décembre 2026'],
  ] as const)('write a %s as %p and %p', (name, english, french) => {
    const localAfternoon = new Date(2026, 11, 15, 14, 5).toISOString();
    expect(inBoth((formats) => formats[name](localAfternoon))).toEqual([english, french]);
  });
});
