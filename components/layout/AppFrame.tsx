import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TouchRouter } from '@/components/live/TouchRouter';
import { TextScale } from '@/components/ui/TextScale';
import { TouchShield } from '@/components/ui/TouchShield';

/** Keeps every screen clear of the system bars, the notch and the keyboard. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <TouchRouter>
      <KeyboardAvoidingView
        behavior="padding"
        testID="screen-edge"
        className="flex-1 select-none bg-background-0"
      >
        <View
          className="flex-1"
          style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
        >
          <TextScale max={1.5}>
            <TouchShield>{children}</TouchShield>
          </TextScale>
        </View>
      </KeyboardAvoidingView>
    </TouchRouter>
  );
}
