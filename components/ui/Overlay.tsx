import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';

import { ModalTouches } from '@/components/touch/ModalTouches';
import { useTouchPauseOnExit } from '@/components/touch/useTouchPause';

export const DIALOG_TITLE_ID = 'dialog-title';

/** True behind the PIN's keypad, where a dialog waits unseen with what was typed in it. */
export const Concealed = createContext(false);

/** False while a modal's window is still opening. */
export const WindowShown = createContext(true);

const InsideOverlay = createContext(false);

interface OverlayProps {
  onDismiss?: () => void;
  children: ReactNode;
}

// React Native's own Modal: gluestack's drops keystrokes in a browser.
function ModalWindow({ onDismiss, children }: OverlayProps): ReactElement {
  // A browser's Back button can leave a tab while its dialog is open.
  const inView = useIsFocused();
  const [shown, setShown] = useState(false);
  useTouchPauseOnExit();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={inView}
      aria-labelledby={DIALOG_TITLE_ID}
      onShow={() => setShown(true)}
      onRequestClose={() => onDismiss?.()}
      supportedOrientations={['portrait', 'landscape']}
    >
      <ModalTouches>
        <KeyboardAvoidingView behavior="padding" className="flex-1 select-none bg-ink/50">
          <InsideOverlay value>
            <WindowShown value={shown}>{children}</WindowShown>
          </InsideOverlay>
        </KeyboardAvoidingView>
      </ModalTouches>
    </Modal>
  );
}

/** Dialogs that follow each other share the outermost overlay: iOS cannot swap two at once. */
export function Overlay(props: OverlayProps): ReactNode {
  if (use(Concealed)) return null;
  return use(InsideOverlay) ? props.children : <ModalWindow {...props} />;
}
