import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TopBar, type TopBarProps } from './TopBar';

export interface ScreenProps extends TopBarProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** A fixed white header, a grey body, and the main action in a fixed footer. */
export function Screen({ footer, children, ...header }: ScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-background-50">
      <TopBar {...header} />
      <View role="main" className="flex-1">
        {children}
      </View>
      {footer !== undefined && (
        <View className="border-t border-outline-100 bg-background-0 py-2.5">
          <View className="w-full max-w-reading flex-row flex-wrap items-center gap-2 self-center px-4">
            {footer}
          </View>
        </View>
      )}
    </View>
  );
}
