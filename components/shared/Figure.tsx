import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Hint, Strong, type TextSize } from '@/components/ui/Text';

interface FigureProps {
  label: ReactNode;
  size: TextSize;
  testID?: string;
  className?: string;
  children: ReactNode;
}

export function Figure({ label, size, testID, className, children }: FigureProps): ReactElement {
  return (
    <View className={className}>
      <Hint size={size === 'display' || size === 'hero' ? 'small' : 'caption'}>{label}</Hint>
      <Strong size={size} testID={testID}>
        {children}
      </Strong>
    </View>
  );
}
