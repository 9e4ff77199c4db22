import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TextRoom } from '@/components/layout/TextRoom';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const LOOKS = {
  primary: { box: 'border-primary-100 bg-primary-50', icon: 'info-outline' },
  warning: { box: 'border-warning-200 bg-warning-50', icon: 'warning-amber' },
  error: { box: 'border-error-200 bg-error-50', icon: 'error-outline' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof LOOKS;
  icon?: IconName;
  /** Buttons that answer the notice. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'primary', icon, children }: NoticeProps): ReactElement {
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={`flex-row flex-wrap items-center justify-end gap-2 rounded-xl border px-3 py-2 ${LOOKS[tone].box}`}
    >
      <TextRoom atLeast={160} className="flex-row items-center gap-2">
        <Icon name={icon ?? LOOKS[tone].icon} tone={tone} />
        <Text variant="small" tone={tone} className="flex-1">
          {message}
        </Text>
      </TextRoom>
      {children}
    </View>
  );
}
