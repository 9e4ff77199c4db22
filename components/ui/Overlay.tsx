import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useShieldOnExit } from './TouchShield';

export const DIALOG_TITLE_ID = 'dialog-title';

const InsideOverlay = createContext(false);

interface OverlayProps {
  onDismiss?: () => void;
  children: ReactNode;
}

function Backdrop({ onDismiss, children }: OverlayProps): ReactElement {
  // A browser's Back button can leave a tab while its dialog is open.
  const inView = useIsFocused();
  const insets = useSafeAreaInsets();
  useShieldOnExit();
  // React Native's own Modal: gluestack's drops keystrokes in a browser.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={inView}
      aria-labelledby={DIALOG_TITLE_ID}
      onRequestClose={() => onDismiss?.()}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView
        // React would pass the touch on to the screen underneath.
        onTouchStart={(event) => event.stopPropagation()}
        behavior="padding"
        className="flex-1 bg-typography-900/60"
      >
        <View
          className="flex-1 items-center justify-center p-4"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        >
          <InsideOverlay value>{children}</InsideOverlay>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Dialogs that follow each other share the outermost overlay: iOS cannot swap two at once. */
export function Overlay(props: OverlayProps): ReactNode {
  return use(InsideOverlay) ? props.children : <Backdrop {...props} />;
}
