import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

export function RecoveryForm(): ReactElement {
  const { t } = useWords();
  const { pin } = useServices();
  const [code, setCode] = useState('');
  const [refusedCode, setRefusedCode] = useState<string>();
  const [busy, run] = useBusyAction();

  async function recover(): Promise<void> {
    if (!(await pin.recover(code))) setRefusedCode(code);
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
        onSubmitEditing={() => run(recover)}
      />
      <Button
        variant="solid"
        label={t('pin.remove')}
        disabled={busy}
        onPress={() => run(recover)}
      />
    </View>
  );
}
