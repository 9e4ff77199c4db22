import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextRoom } from '@/components/layout/TextRoom';
import { Button } from '@/components/ui/Button';
import { CARD } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import type { Range } from '@/rules/numbers';

interface PlusMinusProps {
  label: string;
  hint?: string;
  value: number;
  range: Range;
  show: (value: number) => string;
  onChange: (value: number) => void;
  testID: string;
}

export function PlusMinus({
  label,
  hint,
  value,
  range,
  show,
  onChange,
  testID,
}: PlusMinusProps): ReactElement {
  const { t } = useWords();
  return (
    <View
      role="group"
      aria-label={label}
      className={`${CARD} flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1 py-2 pl-4 pr-2`}
    >
      <TextRoom atLeast={88}>
        <Text variant="strong">{label}</Text>
        {hint !== undefined && <Hint>{hint}</Hint>}
      </TextRoom>
      <View className="flex-row items-center">
        <Button
          iconOnly
          icon="remove"
          label={t('action.decrease', { label })}
          disabled={value <= range.min}
          onPress={() => onChange(value - range.step)}
          testID={`${testID}-minus`}
        />
        <Text
          variant="heading"
          aria-live="polite"
          testID={testID}
          className="min-w-16 px-1 text-center"
        >
          {show(value)}
        </Text>
        <Button
          iconOnly
          icon="add"
          label={t('action.increase', { label })}
          disabled={value >= range.max}
          onPress={() => onChange(value + range.step)}
          testID={`${testID}-plus`}
        />
      </View>
    </View>
  );
}
