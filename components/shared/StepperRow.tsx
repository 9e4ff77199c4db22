import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Strong } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/TextScale';
import { useWords } from '@/hooks/useWords';
import type { Range } from '@/rules/numbers';

import { Row } from './Row';

/** The same for every value, so that the buttons of stacked steppers line up. */
const VALUE_WIDTH = 60;

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  range: Range;
  show: (value: number) => string;
  onChange: (value: number) => void;
  testID: string;
}

export function StepperRow({
  title,
  subtitle,
  value,
  range,
  show,
  onChange,
  testID,
}: StepperRowProps): ReactElement {
  const { t } = useWords();
  const stepper = (
    <View role="group" aria-label={title} className="flex-row items-center">
      <Button
        iconOnly
        icon="remove"
        label={t('action.decrease', { label: title })}
        disabled={value <= range.min}
        onPress={() => onChange(value - range.step)}
        testID={`${testID}-minus`}
      />
      <View style={{ width: VALUE_WIDTH * useTextScale() }}>
        <Strong aria-live="polite" testID={testID} className="text-center">
          {show(value)}
        </Strong>
      </View>
      <Button
        iconOnly
        icon="add"
        label={t('action.increase', { label: title })}
        disabled={value >= range.max}
        onPress={() => onChange(value + range.step)}
        testID={`${testID}-plus`}
      />
    </View>
  );
  return <Row title={title} subtitle={subtitle} trailing={stepper} />;
}
