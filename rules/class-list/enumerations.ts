import { tidy } from '@/rules/text';

import { type Cell, holdsName, holdsWords, isFilled, readCell } from './cells';
import { isNameLabel, labelOf } from './labels';
import type { Line } from './lines';
import { casingOf, isFullName } from './name-forms';
import { withoutBrackets } from './names';
import { NEARLY_ALL, shareOf } from './shares';

/** "Voici la liste : Lina Roy, Sam Webb et Elif Kaya. Merci !" in its three parts. */
interface Sentence extends Line {
  opening: string;
  items: readonly Cell[];
  closing: string;
}

const OPENING = /^[^:\t;]*:/;
const CLOSING = /(\p{L}{2} ?)[.!] (.*)$/u;
const CONJUNCTION = / (?:et|and|&) /;
const TABLE_SEPARATOR = /[\t;|]/;
const PROSE_SEPARATOR = /,| (?:et|and|[-&/•·]) /;

/** Gives each pupil a line of their own, when the text runs names together as a message does. */
export function unfoldEnumerations(lines: readonly Line[]): readonly Line[] {
  if (lines.filter(({ text }) => TABLE_SEPARATOR.test(text)).length > 1) return lines;
  const sentences = lines.map(readSentence);
  const separated = sentences.filter(({ items }) => items.length > 1);
  const runs = separated.filter(isRunOfNames);
  const isMessage =
    shareOf(runs, (run) => isUnlikeTableRow(run, runs.length)) >= 0.5 &&
    !separated.some(({ items }) => items.some(({ text }) => isNameLabel(labelOf(text))));
  if (!isMessage) return lines;
  return sentences.flatMap((sentence) => {
    const { line, opening, items, closing } = sentence;
    if (items.length < 2 || !isRunOfNames(sentence)) return [sentence];
    const pieces = [opening, ...items.map(({ text }) => text), closing];
    return pieces.filter(Boolean).map((text) => ({ line, text }));
  });
}

function readSentence({ line, text }: Line): Sentence {
  const opening = OPENING.exec(text)?.[0] ?? '';
  const rest = text.slice(opening.length);
  const items = withoutBrackets(rest.replace(CLOSING, '$1'))
    .split(TABLE_SEPARATOR.test(rest) ? TABLE_SEPARATOR : PROSE_SEPARATOR)
    .map((item) => readCell(tidy(item.replaceAll('"', ''))))
    .filter(isFilled);
  return { line, text, opening, items, closing: CLOSING.exec(rest)?.[2] ?? '' };
}

/** What follows a pupil's name and a colon is a note. */
function isRunOfNames({ opening, items }: Sentence): boolean {
  const opener = readCell(opening.slice(0, -1));
  const isNote =
    holdsName(opener) && isFullName(opener.name) && casingOf(opener.name) !== 'sentence';
  return !isNote && items.every(holdsWords) && shareOf(items, holdsName) >= NEARLY_ALL;
}

/** "Roy, Lina, Brest" is a run of names too, so single words need a further sign. */
function isUnlikeTableRow({ text, opening, items }: Sentence, runCount: number): boolean {
  const names = items.map(({ name }) => name);
  const isProse = opening !== '' || CONJUNCTION.test(text);
  const isAlike =
    names.length > 4 || (items.every(holdsName) && new Set(names.map(casingOf)).size === 1);
  if (names.length === 2) return isProse && isAlike;
  return (
    shareOf(names, isFullName) >= NEARLY_ALL ||
    (isAlike && (isProse || names.length > 2 * runCount))
  );
}
