import {
  classFault,
  classNames,
  identityOf,
  matchClass,
  MAX_NAME_LENGTH,
  nameFault,
  type Player,
  type PlayerDraft,
} from '@/rules/players';

import { readEntries } from './entries';
import { maskPrivateData } from './private-data';
import { readRows } from './rows';

export const MAX_LIST_LINES = 2000;
const MAX_LIST_CHARACTERS = MAX_LIST_LINES * 500;

export type LineStatus =
  'new' | 'present' | 'repeated' | 'heading' | 'noName' | 'nameTooLong' | 'classTooLong';

export interface ListLine {
  /** Counted from 1, empty lines included. */
  line: number;
  /** For a heading or an unusable line, a short piece of its text. */
  name: string;
  className?: string;
  status: LineStatus;
}

type ClassListPreview = { refused: 'tooLong' } | { refused?: undefined; lines: ListLine[] };

/** What adding a pasted list would do, row by row. The class is the row's, the typed one or the title's. */
export function previewClassList(
  text: string,
  typedClass: string,
  players: readonly Player[],
): ClassListPreview {
  if (text.length > MAX_LIST_CHARACTERS) return { refused: 'tooLong' };
  const pasted = text.trimEnd().split(/\r\n|[\n\r\v\f\u2028\u2029]/, MAX_LIST_LINES + 1);
  if (pasted.length > MAX_LIST_LINES) return { refused: 'tooLong' };

  const classOf = classMatcher(classNames(players));
  const present = new Set(players.filter(({ deleted }) => !deleted).map(identityOf));
  const seen = new Set<string>();
  const statusOf = (draft: PlayerDraft): LineStatus => {
    const fault = nameFault(draft.name);
    if (fault) return fault === 'blank' ? 'noName' : 'nameTooLong';
    if (classFault(draft.className ?? '')) return 'classTooLong';
    const identity = identityOf(draft);
    if (present.has(identity)) return 'present';
    if (seen.has(identity)) return 'repeated';
    seen.add(identity);
    return 'new';
  };

  const entries = readEntries(readRows(pasted.map(maskPrivateData)));
  const lines = entries.map(({ line, cells, pupil, titleClass }): ListLine => {
    const name = excerpt(pupil?.name || cells.filter(Boolean).join(' · '));
    if (!pupil) return { line, name, status: 'heading' };
    const className = classOf(pupil.className || typedClass) ?? classOf(titleClass ?? '');
    return { line, name, className, status: statusOf({ name: pupil.name, className }) };
  });
  return { lines };
}

/** Joins a known class; a new one keeps the spelling that the list first gives it. */
function classMatcher(known: readonly string[]): (className: string) => string | undefined {
  const spellings = new Map<string, string | undefined>();
  return (className) => {
    const key = identityOf({ name: '', className });
    if (!spellings.has(key)) spellings.set(key, matchClass(className, known));
    return spellings.get(key);
  };
}

/** Cuts only what is too long to be a name. */
function excerpt(text: string): string {
  const characters = [...text];
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH).join('')}…`
    : text;
}
