import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Hint, Strong } from '@/components/ui/Text';

interface EmptyMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function EmptyMessage({ icon, title, message, children }: EmptyMessageProps): ReactElement {
  return (
    <View className="w-full max-w-dialog grow justify-center gap-2 self-center px-2 py-4">
      <View className="self-center rounded-full bg-primary-tint p-4">
        <Icon name={icon} tone="primary" size={32} />
      </View>
      <Strong role="heading" aria-level={2} size="heading" className="text-center">
        {title}
      </Strong>
      <Hint className="mb-2 text-center">{message}</Hint>
      {children}
    </View>
  );
}
