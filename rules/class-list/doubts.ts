import { plain } from '@/rules/text';

import { classInTitle } from './class-forms';
import type { Entry } from './entries';
import { casingOf, isFullName, wordingOf } from './name-forms';
import { incompleteAmong, standsApart } from './outliers';
import type { ListTable } from './read';
import { isUsual } from './shares';
import { SIGN_OFF } from './vocabulary';

export type ReadingDoubt = 'heading' | 'summary' | 'footer' | 'incomplete' | 'wrapped' | 'notAName';

const HEAD_COUNT = /^\d+ (?:eleves?|filles|garcons|pupils?|students?)(?! ?\w)/;
// A lead-in, a Markdown title, a code fence or Excel's "sep=;".
const TITLE_PUNCTUATION = /:$|^(?:#+ ?[^\d# ]|```|sep=)/;
const FIELD = /: \p{Lu}\S* \p{Lu}/u;
const INITIALS = /^\p{Lu}{1,2}$/u;

/** Why each entry of a table's body may not be a pupil. */
export function doubtsAbout(
  entries: readonly Entry[],
  table: ListTable,
): (ReadingDoubt | undefined)[] {
  const wordings = entries.map(doubtFromWording);
  const likely = entries.filter((_, index) => !wordings[index]);
  const isIncomplete = incompleteAmong(likely, table);
  const hasCapitalSurnames = isUsual(likely, ({ name }) => casingOf(name) === 'mixed');
  return entries.map((entry, index) => {
    if (wordings[index]) return wordings[index];
    if (entry === likely[0] && standsApart(likely)) return 'heading';
    const isSignature = wordings[index - 1] && SIGN_OFF.test(plain(entries[index - 1]?.name ?? ''));
    if (isSignature && entry !== likely[0]) return 'footer';
    const { name, row } = entry;
    if (isIncomplete(entry)) {
      return !row.isDelimited && classInTitle(row.text) ? 'heading' : 'incomplete';
    }
    if (entry === likely.at(-1) && standsApart([...likely].reverse())) return 'footer';
    return hasCapitalSurnames && casingOf(name) === 'sentence' ? 'notAName' : undefined;
  });
}

function doubtFromWording({ name, nameCells, row }: Entry): ReadingDoubt | undefined {
  if (HEAD_COUNT.test(plain(row.text))) return 'summary';
  if (name === '') return wordingOf(row.text) ?? (classInTitle(row.text) ? 'heading' : 'notAName');
  const wording = INITIALS.test(name) ? 'notAName' : wordingOf(name);
  const isTitle = nameCells.some(
    ({ text }) => TITLE_PUNCTUATION.test(text) || (FIELD.test(text) && !isFullName(name)),
  );
  return isTitle && wording !== 'summary' && casingOf(name) !== 'mixed' ? 'heading' : wording;
}
