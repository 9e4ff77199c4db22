import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface SignpostProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Signpost({ icon, title, message, children }: SignpostProps): ReactElement {
  return (
    <View className="w-full max-w-dialog grow justify-center gap-2 self-center px-2 py-4">
      <View className="self-center rounded-full bg-primary-100 p-4">
        <Icon name={icon} tone="primary" size={32} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="mb-2 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
