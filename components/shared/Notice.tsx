import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TextRoom } from '@/components/layout/TextRoom';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Hint } from '@/components/ui/Text';
import { variants } from '@/components/ui/variants';

const noticeStyle = variants({
  base: 'flex-row flex-wrap items-center justify-end gap-2 rounded-xl px-3 py-2',
  variants: { tone: { primary: 'bg-primary-tint', sage: 'bg-sage-tint', clay: 'bg-clay-tint' } },
});

const ICONS = { primary: 'info-outline', sage: 'check', clay: 'warning-amber' } as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  testID?: string;
  /** Buttons that answer the notice. */
  children?: ReactNode;
}

export function Notice({
  message,
  tone = 'primary',
  icon,
  testID,
  children,
}: NoticeProps): ReactElement {
  return (
    <View testID={testID} className={noticeStyle({ tone })}>
      <TextRoom atLeast={160} className="flex-row items-center gap-2">
        <Icon name={icon ?? ICONS[tone]} tone={tone} />
        <Hint tone={tone} className="flex-1">
          {message}
        </Hint>
      </TextRoom>
      {children}
    </View>
  );
}
