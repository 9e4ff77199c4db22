import type { ReactNode } from 'react';

import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useWords } from '@/hooks/useWords';

import { Confirmation } from './Confirmation';

export function UnsavedQuestion({ guard }: { guard: LeaveGuard }): ReactNode {
  const { t } = useWords();
  return (
    guard.asking && (
      <Confirmation
        title={t('unsaved.title')}
        message={t('unsaved.message')}
        actionLabel={t('unsaved.leave')}
        onConfirm={guard.leave}
        onClose={guard.stay}
      />
    )
  );
}
