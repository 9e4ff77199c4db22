import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Checkable } from '@/components/ui/Checkable';
import { Text } from '@/components/ui/Text';

export interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option;
  nameOf: (option: Option) => string;
  onChoose: (option: NoInfer<Option>) => void;
}

/** A row of buttons: the chosen one solid, the others outlined. */
export function Choice<Option extends string>({
  label,
  options,
  chosen,
  nameOf,
  onChoose,
}: ChoiceProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map((option) => {
        const checked = option === chosen;
        const box = checked
          ? 'border-primary-600 bg-primary-600'
          : 'border-outline-300 bg-background-0';
        return (
          <Checkable
            key={option}
            role="radio"
            checked={checked}
            onPress={() => onChoose(option)}
            className={`min-h-12 flex-1 justify-center rounded-lg border p-1 active:opacity-80 ${box}`}
          >
            <Text variant="strong" tone={checked ? 'inverse' : 'plain'} className="text-center">
              {nameOf(option)}
            </Text>
          </Checkable>
        );
      })}
    </View>
  );
}
