import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { DOUBLE_TAP_MS } from '@/constants/timing';
import { useSettled } from '@/hooks/useSettled';

import { DIALOG_TITLE_ID, Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onDismiss?: () => void;
  buttons: ReactNode;
  children: ReactNode;
  roomy?: boolean;
}

export function Dialog({ title, onDismiss, buttons, children, roomy }: DialogProps): ReactElement {
  // The second touch of a double tap must not answer the dialog that the first one opened.
  const settled = useSettled(DOUBLE_TAP_MS);
  return (
    <Overlay onDismiss={onDismiss}>
      <View
        className={`max-h-full w-full rounded-2xl bg-background-0 ${roomy ? 'max-w-reading' : 'max-w-dialog'} ${settled ? '' : 'pointer-events-none'}`}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="grow-0"
          contentContainerClassName="gap-3 px-5 pb-1 pt-5"
        >
          <Text id={DIALOG_TITLE_ID} role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View className="flex-row flex-wrap gap-2 px-5 pb-5 pt-3">{buttons}</View>
      </View>
    </Overlay>
  );
}
