import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

export function LeaveQuestion({ guard }: { guard: LeaveGuard }): ReactElement {
  const { t } = useWords();
  const { live } = useServices();
  return (
    <Dialog
      title={t('live.leave.title')}
      onDismiss={guard.stay}
      buttons={
        <>
          <Button
            variant="solid"
            label={t('live.leave.stay')}
            onPress={guard.stay}
            className="w-full"
          />
          <Button label={t('live.leave.later')} onPress={guard.leave} className="w-full" />
          <Button
            variant="caution"
            label={t('live.leave.end')}
            onPress={live.end}
            className="w-full"
          />
        </>
      }
    >
      <Text tone="muted">{t('live.leave.message')}</Text>
    </Dialog>
  );
}
