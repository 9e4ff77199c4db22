import { type Corrections, type Preview, previewClassList } from '@/rules/class-list/preview';
import { type ClassList, readClassList } from '@/rules/class-list/read';
import type { Player, PlayerDraft } from '@/rules/players';

type Given = Partial<Corrections> & { players?: readonly Player[] };

export function read(text: string): ClassList {
  const list = readClassList(text);
  if ('refused' in list) throw new Error(`The list was refused: ${list.refused}`);
  return list;
}

export function preview(text: string, { players = [], ...given }: Given = {}): Preview {
  const corrections = { typedClass: '', roles: {}, edits: {}, ticks: {}, ...given };
  return previewClassList(read(text), corrections, players);
}

export function ticked(text: string, given?: Given): PlayerDraft[] {
  return preview(text, given)
    .rows.filter((row) => row.ticked)
    .map(({ name, className }) => ({ name, className }));
}

export const names = (text: string, given?: Given): string[] =>
  ticked(text, given).map(({ name }) => name);

export const doubts = (text: string, given?: Given): (string | undefined)[] =>
  preview(text, given).rows.map(({ doubt }) => doubt);

export const keyOf = (text: string, row: number): string => preview(text).rows[row]?.key ?? '';

export function asPlayer(draft: PlayerDraft): Player {
  return { id: draft.name, createdAt: '2026-09-01T08:00:00.000Z', deleted: false, ...draft };
}
