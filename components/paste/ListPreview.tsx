import { useState, type ReactElement } from 'react';

import { NameAndClassForm } from '@/components/players/NameAndClassForm';
import type { PastedList } from '@/hooks/usePastedList';
import { useWords } from '@/hooks/useWords';
import type { PreviewRow } from '@/rules/class-list/preview';

import { ClassNotices } from './ClassNotices';
import { ColumnRoles } from './ColumnRoles';
import { PreviewRows } from './PreviewRows';

/** What was made of a pasted list, doubtful rows first, with the means to correct all of it. */
export function ListPreview({ list }: { list: PastedList }): ReactElement {
  const { t } = useWords();
  const [editing, setEditing] = useState<PreviewRow>();
  const { rows } = list.preview;
  const actions = { onTick: list.toggle, onEdit: setEditing };

  return (
    <>
      <ClassNotices preview={list.preview} typedClass={list.typedClass} />
      {list.columns.length > 1 && <ColumnRoles columns={list.columns} onChoose={list.setRole} />}
      <PreviewRows
        title={t('paste.toCheck')}
        rows={rows.filter(({ doubt }) => doubt)}
        {...actions}
      />
      <PreviewRows
        title={t('paste.pupils')}
        rows={rows.filter(({ doubt }) => !doubt)}
        {...actions}
      />
      {editing && (
        <NameAndClassForm
          title={t('paste.line', { line: editing.line })}
          initial={editing}
          others={[]}
          onSubmit={(draft) => list.edit(editing, draft)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
