import { useState, useTransition, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/components/ui/Toast';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

export function RecoveryForm(): ReactElement {
  const { t } = useWords();
  const { pin } = useServices();
  const toast = useToast();
  const [code, setCode] = useState('');
  const [refusedCode, setRefusedCode] = useState<string>();
  const [busy, whileBusy] = useTransition();

  async function recover(): Promise<void> {
    if (await pin.recover(code)) toast({ message: t('pin.removedBy.code') });
    else setRefusedCode(code);
  }

  return (
    <View className="gap-3">
      <Hint>{t('pin.recovery.hint')}</Hint>
      <TextField
        autoFocus
        inputMode="numeric"
        label={t('pin.recovery.code')}
        value={code}
        error={code === refusedCode ? t('pin.recovery.wrong') : undefined}
        onChangeText={setCode}
        onSubmitEditing={() => whileBusy(recover)}
      />
      <Button
        variant="solid"
        label={t('pin.remove')}
        busy={busy}
        onPress={() => whileBusy(recover)}
      />
    </View>
  );
}
