import { useState, type ReactElement } from 'react';

import { GuardedDialog } from '@/components/pin/Guarded';
import { Confirmation } from '@/components/shared/Confirmation';
import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/Button';
import { useWords } from '@/hooks/useWords';

export function TemporarySetupNotice({ onKeep }: { onKeep: () => void }): ReactElement {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <Notice message={t('setup.temporary.notice')}>
      <Button
        icon="lock-outline"
        label={t('setup.temporary.keep')}
        onPress={() => setAsking(true)}
        testID="keep-setup"
      />
      {asking && (
        <GuardedDialog onCancel={close}>
          <Confirmation
            harmless
            title={t('setup.temporary.title')}
            message={t('setup.temporary.message')}
            actionLabel={t('setup.temporary.keep')}
            onConfirm={onKeep}
            onClose={close}
          />
        </GuardedDialog>
      )}
    </Notice>
  );
}
