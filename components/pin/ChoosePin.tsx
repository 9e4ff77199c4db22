import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';

import { GuardedDialog } from './Guarded';
import { NewPinDialog } from './NewPinDialog';

/** The code is shown only once, so it stays up while the teacher notes it in another app. */
export function ChoosePin({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWords();
  const [recoveryCode, setRecoveryCode] = useState<string>();
  return (
    <Overlay onDismiss={recoveryCode ? undefined : onClose}>
      {recoveryCode ? (
        <Dialog
          title={t('pin.recovery.code')}
          buttons={
            <Button
              variant="solid"
              label={t('pin.recovery.noted')}
              onPress={onClose}
              className="grow"
            />
          }
        >
          <Text tone="muted">{t('pin.recovery.writeDown')}</Text>
          <Text
            selectable
            variant="title"
            tone="primary"
            testID="recovery-code"
            className="rounded-xl bg-primary-50 p-3 text-center"
          >
            {recoveryCode}
          </Text>
        </Dialog>
      ) : (
        <GuardedDialog onCancel={onClose}>
          <NewPinDialog onChosen={setRecoveryCode} onCancel={onClose} />
        </GuardedDialog>
      )}
    </Overlay>
  );
}
