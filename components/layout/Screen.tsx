import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TextScale } from '@/components/ui/TextScale';

import { TopBar, type TopBarProps } from './TopBar';

/** The title is large already, and never scrolls away. */
const MAX_TITLE_SCALE = 1.15;

export interface ScreenProps extends TopBarProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** A large title on the page, a body, and the main action in a fixed bar. */
export function Screen({ footer, children, ...header }: ScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-page">
      <TextScale max={MAX_TITLE_SCALE}>
        <TopBar {...header} />
      </TextScale>
      <View role="main" className="flex-1">
        {children}
      </View>
      {footer && (
        <View className="border-t border-line-subtle bg-card py-2.5">
          <View className="w-full max-w-page flex-row flex-wrap items-center justify-end gap-2 self-center px-4">
            {footer}
          </View>
        </View>
      )}
    </View>
  );
}
