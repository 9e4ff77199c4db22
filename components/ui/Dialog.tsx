import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTouchPauseOnEnter } from '@/components/touch/useTouchPause';

import { FormScrollView } from './FormScrollView';
import { DIALOG_TITLE_ID, Overlay } from './Overlay';
import { Strong } from './Text';

interface DialogProps {
  title: string;
  onDismiss?: () => void;
  buttons: ReactNode;
  children: ReactNode;
}

/** A question or a form, in the middle of the screen. */
export function Dialog({ title, onDismiss, buttons, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useTouchPauseOnEnter();
  return (
    <Overlay onDismiss={onDismiss}>
      <View
        className="flex-1 items-center justify-center px-4 py-2"
        style={{ marginTop: top, marginBottom: bottom }}
      >
        <View className="max-h-full w-full max-w-dialog rounded-2xl bg-card">
          <FormScrollView className="grow-0" contentContainerClassName="gap-3 px-4 pb-1 pt-4">
            <Strong id={DIALOG_TITLE_ID} role="heading" size="heading">
              {title}
            </Strong>
            {children}
          </FormScrollView>
          <View className="flex-row flex-wrap gap-2 px-4 py-3">{buttons}</View>
        </View>
      </View>
    </Overlay>
  );
}
