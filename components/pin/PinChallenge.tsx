import { use, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTouchPauseOnExit } from '@/components/touch/useTouchPause';
import { Button } from '@/components/ui/Button';
import { Errand } from '@/hooks/usePin';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { PinVerdict } from '@/services/pin/pin';

import { Keypad } from './Keypad';
import { RecoveryForm } from './RecoveryForm';
import { RemovalWait } from './RemovalWait';

function PinEntry(): ReactElement {
  const { t, format } = useWords();
  const { pin } = useServices();
  const errand = use(Errand);
  const waitSec = useStore(pin.state, (record) => record.waitSec);
  const [verdict, setVerdict] = useState<PinVerdict>();
  const refusal =
    verdict === 'wrong' || verdict === 'unavailable' ? t(`pin.${verdict}`) : undefined;
  return (
    <Keypad
      prompt={t('pin.prompt')}
      error={waitSec > 0 ? t('pin.waiting', { time: format.clock(waitSec) }) : refusal}
      disabled={waitSec > 0}
      onComplete={(typed) => void pin.unlock(typed, errand).then(setVerdict)}
    />
  );
}

/** The three ways in: the PIN, its recovery code, or the long wait. */
export function PinChallenge(): ReactElement {
  const { t } = useWords();
  const [way, setWay] = useState<'pin' | 'code' | 'wait'>('pin');
  useTouchPauseOnExit(way);

  return (
    <View className="w-full max-w-dialog gap-2 self-center">
      {way === 'pin' && <PinEntry />}
      {way === 'code' && <RecoveryForm />}
      {way === 'wait' && <RemovalWait />}
      {way === 'code' && (
        <Button
          variant="link"
          label={t('pin.wait.offer')}
          onPress={() => setWay('wait')}
          testID="no-code"
        />
      )}
      <Button
        variant="link"
        label={t(way === 'pin' ? 'pin.forgotten' : 'pin.backToKeypad')}
        onPress={() => setWay(way === 'pin' ? 'code' : 'pin')}
        testID="forgot-pin"
      />
    </View>
  );
}
