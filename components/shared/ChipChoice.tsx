import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';

import type { ChoiceProps } from './Choice';

/** The lighter kind of choice, for filters. */
export function ChipChoice<Option>({
  label,
  options,
  chosen,
  nameOf,
  onChoose,
  fill,
}: ChoiceProps<Option> & { fill?: boolean }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-my-1 flex-row flex-wrap gap-x-1">
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          fill={fill}
          label={nameOf(option)}
          checked={option === chosen}
          onPress={() => onChoose(option)}
        />
      ))}
    </View>
  );
}
