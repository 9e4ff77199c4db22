import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Overlay } from '@/components/ui/Overlay';
import { Strong, Text } from '@/components/ui/Text';
import { usePinIsSet } from '@/hooks/usePin';
import { useWords } from '@/hooks/useWords';

import { GuardedDialog } from './Guarded';
import { NewPinDialog } from './NewPinDialog';

/** The code is shown only once, so it stays up while the teacher notes it in another app. */
export function ChoosePin({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWords();
  const [replacesOne] = useState(usePinIsSet());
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
              testID="confirm"
              className="grow"
            />
          }
        >
          <Text tone="muted">{t('pin.recovery.writeDown')}</Text>
          <Strong
            selectable
            size="heading"
            tone="primary"
            testID="recovery-code"
            className="rounded-xl bg-primary-tint p-3 text-center"
          >
            {recoveryCode}
          </Strong>
          {replacesOne && <Notice tone="clay" message={t('pin.recovery.oldOneVoid')} />}
        </Dialog>
      ) : (
        <GuardedDialog onCancel={onClose}>
          <NewPinDialog onChosen={setRecoveryCode} onCancel={onClose} />
        </GuardedDialog>
      )}
    </Overlay>
  );
}
