import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Grid } from '@/components/layout/Grid';
import { buttonStyle } from '@/components/ui/ButtonFace';
import { IconButton } from '@/components/ui/IconButton';
import { Hint, Strong } from '@/components/ui/Text';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { PIN_LENGTH } from '@/rules/pin';

interface KeypadProps {
  prompt: string;
  /** Shown in place of the prompt. */
  error?: string;
  disabled?: boolean;
  onComplete: (pin: string) => void;
}

export function Keypad({ prompt, error, disabled, onComplete }: KeypadProps): ReactElement {
  const { t } = useWords();
  const { flat } = useScreenShape();
  const [typed, setTyped] = useState('');

  function type(digit: string): void {
    const pin = typed + digit;
    setTyped(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  const key = (digit: string): ReactElement => (
    <Pressable
      key={digit}
      role="button"
      disabled={disabled}
      onPress={() => type(digit)}
      testID={`key-${digit}`}
      className={buttonStyle({
        variant: disabled ? 'disabled' : 'outline',
        className: 'active:opacity-60',
      })}
    >
      <Strong size="heading" tone={disabled ? 'muted' : 'ink'}>
        {digit}
      </Strong>
    </Pressable>
  );

  return (
    <View className="items-center gap-2">
      <Hint
        role={error ? 'alert' : undefined}
        tone={error ? 'danger' : 'muted'}
        className={`max-w-full text-center ${flat ? '' : 'min-h-10'}`}
      >
        {error ?? prompt}
      </Hint>
      <View
        accessible
        role="img"
        aria-label={t('pin.digitsTyped', { typed: typed.length, total: PIN_LENGTH })}
        className="mb-1 flex-row gap-4"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 border-primary ${index < typed.length ? 'bg-primary' : 'bg-card'}`}
          />
        ))}
      </View>
      <View className={flat ? 'w-full' : 'w-full max-w-72'}>
        <Grid columns={flat ? 6 : 3}>
          {[...'123456789'].map(key)}
          {!flat && <View />}
          {key('0')}
          <IconButton
            icon="backspace"
            label={t('pin.eraseDigit')}
            onPress={() => setTyped(typed.slice(0, -1))}
            className="self-center"
          />
        </Grid>
      </View>
    </View>
  );
}
