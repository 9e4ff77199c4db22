import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { PinVerdict } from '@/services/pin';

import { Keypad } from './Keypad';
import { RecoveryForm } from './RecoveryForm';

export function PinChallenge(): ReactElement {
  const { t, format } = useWords();
  const { pin } = useServices();
  const waitSec = useStore(pin.state, (record) => record.waitSec);
  const [verdict, setVerdict] = useState<PinVerdict>();
  const [recovering, setRecovering] = useState(false);
  const refusal =
    verdict === 'wrong' || verdict === 'unavailable' ? t(`pin.${verdict}`) : undefined;

  return (
    <View className="w-full max-w-dialog gap-2 self-center">
      {recovering ? (
        <RecoveryForm />
      ) : (
        <Keypad
          prompt={t('pin.prompt')}
          error={waitSec > 0 ? t('pin.waiting', { time: format.clock(waitSec) }) : refusal}
          disabled={waitSec > 0}
          onComplete={(typed) => void pin.unlock(typed).then(setVerdict)}
        />
      )}
      <Button
        variant="link"
        label={t(recovering ? 'pin.backToKeypad' : 'pin.forgotten')}
        onPress={() => setRecovering(!recovering)}
      />
    </View>
  );
}
