import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hint, Text, type TextProps } from '@/components/ui/Text';

interface FigureProps {
  label: string;
  value: string;
  size?: TextProps['variant'];
  testID?: string;
}

export function Figure({ label, value, size = 'heading', testID }: FigureProps): ReactElement {
  return (
    <View>
      <Hint>{label}</Hint>
      <Text variant={size} testID={testID}>
        {value}
      </Text>
    </View>
  );
}
