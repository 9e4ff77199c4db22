import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD } from './Card';
import { Checkable } from './Checkable';
import { Hint, Text } from './Text';

interface SwitchProps {
  label: string;
  hint?: string;
  on: boolean;
  onChange: (on: boolean) => void;
  testID?: string;
}

/** The whole row is the switch: a bare one is too small for a thumb. */
export function Switch({ label, hint, on, onChange, testID }: SwitchProps): ReactElement {
  return (
    <Checkable
      role="switch"
      checked={on}
      onPress={() => onChange(!on)}
      testID={testID}
      className={`${CARD} min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-background-50`}
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint !== undefined && <Hint>{hint}</Hint>}
      </View>
      <View
        className={`w-12 rounded-full p-1 ${on ? 'items-end bg-primary-600' : 'items-start bg-outline-500'}`}
      >
        <View className="h-5 w-5 rounded-full bg-background-0" />
      </View>
    </Checkable>
  );
}
