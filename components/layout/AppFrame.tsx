import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextScale } from '@/components/ui/TextScale';
import { ToastHost } from '@/components/ui/Toast';

/** Keeps every screen clear of the system bars, the notch and the keyboard. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // On iOS the keyboard covers the bottom inset, which then needs no room of its own.
      keyboardVerticalOffset={Platform.OS === 'ios' ? -bottom : 0}
      testID="screen-edge"
      className="flex-1 select-none bg-page"
    >
      <View
        className="flex-1"
        style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
      >
        <TextScale max={1.5}>
          <ToastHost>{children}</ToastHost>
        </TextScale>
      </View>
    </KeyboardAvoidingView>
  );
}
