import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 py-1">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
