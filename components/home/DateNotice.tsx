import type { ReactNode } from 'react';

import { Notice } from '@/components/shared/Notice';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { dayOf } from '@/rules/days';

/** A tablet whose battery ran flat may think that it is years ago. */
export function DateNotice(): ReactNode {
  const { t, format, today } = useWords();
  const latest = useSessions().at(-1)?.startedAt;
  if (!latest || today >= dayOf(latest)) return null;
  return (
    <Notice
      tone="clay"
      icon="event-busy"
      message={t('home.dateWrong', { day: format.shortDay(latest) })}
      testID="date-notice"
    />
  );
}
