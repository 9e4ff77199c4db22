import { useState, type ReactElement } from 'react';

import { PinDialog } from '@/components/pin/Guarded';
import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/Button';
import { useWords } from '@/hooks/useWords';

/** Shown while a change lacks the PIN. Entering it keeps the change, and the notice goes. */
export function TemporarySetupNotice(): ReactElement {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);
  return (
    <Notice message={t('setup.temporary')}>
      <Button
        icon="lock-outline"
        label={t('setup.keep')}
        onPress={() => setAsking(true)}
        testID="keep-setup"
      />
      {asking && <PinDialog onCancel={() => setAsking(false)} />}
    </Notice>
  );
}
