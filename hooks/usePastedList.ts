import { useMemo, useState } from 'react';

import type { ColumnRole } from '@/rules/class-list/columns';
import type { Corrections } from '@/rules/class-list/corrections';
import { previewClassList, type Preview, type PreviewRow } from '@/rules/class-list/preview';
import { readClassList, type ListColumn, type ListRefusal } from '@/rules/class-list/read';
import { classOf } from '@/rules/class-names';
import type { PlayerDraft } from '@/rules/players';

import { useAllPlayers } from './usePlayers';

const UNCORRECTED: Omit<Corrections, 'typedClass'> = { roles: {}, edits: {}, ticks: {} };
const NOTHING: Preview = { rows: [], listClasses: [] };

/** A pasted class list, with the teacher's corrections. */
export interface PastedList {
  text: string;
  typedClass: string;
  refusal?: ListRefusal;
  columns: readonly ListColumn[];
  preview: Preview;
  /** Drops the corrections, which were about other rows and columns. */
  setText(text: string): void;
  setTypedClass(className: string): void;
  setRole(column: number, role: ColumnRole): void;
  toggle(row: PreviewRow): void;
  edit(row: PreviewRow, draft: PlayerDraft): void;
}

export function usePastedList(): PastedList {
  const players = useAllPlayers();
  const [text, setText] = useState('');
  const [typedClass, setTypedClass] = useState('');
  const [corrections, setCorrections] = useState(UNCORRECTED);
  const { roles, edits, ticks } = corrections;

  const read = useMemo(() => readClassList(text), [text]);
  const preview = useMemo(
    () =>
      'refused' in read ? NOTHING : previewClassList(read, { ...corrections, typedClass }, players),
    [read, corrections, typedClass, players],
  );
  const guessed = 'refused' in read ? [] : read.columns;

  return {
    text,
    typedClass,
    refusal: 'refused' in read ? read : undefined,
    columns: guessed.map((column, index) => ({ ...column, role: roles[index] ?? column.role })),
    preview,
    setText(changed) {
      setText(changed);
      setCorrections(UNCORRECTED);
    },
    setTypedClass,
    setRole: (column, role) =>
      setCorrections({ ...corrections, roles: { ...roles, [column]: role } }),
    toggle: ({ key, ticked }) =>
      setCorrections({ ...corrections, ticks: { ...ticks, [key]: !ticked } }),
    edit({ key, ...row }, draft) {
      const edit = classOf(draft) === classOf(row) ? { ...edits[key], name: draft.name } : draft;
      const { [key]: formerTick, ...otherTicks } = ticks;
      setCorrections({ roles, edits: { ...edits, [key]: edit }, ticks: otherTicks });
    },
  };
}
