import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';

/** A line that changes with every ball. Its box is fixed, so nothing around it is laid out again. */
export function Readout(props: TextProps): ReactElement {
  return (
    <View className="web:block">
      <Text
        numberOfLines={1}
        className="web:block web:h-[1lh] web:supports-[height:1lh]:[contain:strict]"
        {...props}
      />
    </View>
  );
}
