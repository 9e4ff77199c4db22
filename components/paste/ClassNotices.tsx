import type { ReactElement } from 'react';

import { Notice } from '@/components/shared/Notice';
import { useWords } from '@/hooks/useWords';
import type { Preview } from '@/rules/class-list/preview';
import { tidy } from '@/rules/text';

const CLASSES_NAMED = 8;

interface ClassNoticesProps {
  preview: Preview;
  typedClass: string;
}

/** Says so when a list names several classes, or leaves pupils with none. */
export function ClassNotices({
  preview: { rows, listClasses },
  typedClass,
}: ClassNoticesProps): ReactElement {
  const { t } = useWords();
  const name = tidy(typedClass);
  const withoutClass = rows.filter(({ ticked, className }) => ticked && !className).length;
  const label =
    listClasses.slice(0, CLASSES_NAMED).join(', ') +
    (listClasses.length > CLASSES_NAMED ? '…' : '');
  const several = t('paste.severalClasses', { total: listClasses.length, label });
  return (
    <>
      {listClasses.length > 1 && (
        <Notice
          tone={name ? 'clay' : 'primary'}
          message={`${several} ${name ? t('paste.allGoTo', { name }) : t('paste.eachKeepsClass')}`}
          testID="several-classes"
        />
      )}
      {withoutClass > 0 && (
        <Notice
          tone="clay"
          message={t('paste.withoutClass', { count: withoutClass })}
          testID="without-class"
        />
      )}
    </>
  );
}
