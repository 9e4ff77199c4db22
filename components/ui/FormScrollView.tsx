import { createContext, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, Platform, ScrollView, type ScrollViewProps, type TextInput } from 'react-native';

/** Room for the error under a field. */
const CLEARANCE = 28;

/** A field tells only the nearest form, so that the screen behind a dialog stays where it is. */
export const NoteFocus = createContext<(field: TextInput | null) => void>(() => undefined);

/** When the keyboard shrinks it, it scrolls the field that has the focus back into view. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [field, setField] = useState<TextInput | null>(null);

  const revealField = useCallback(() => {
    // A browser does this itself.
    if (Platform.OS === 'web' || !field?.isFocused()) return;
    const room = scroller.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!room) return;
    const box = field.getBoundingClientRect();
    const hidden = Math.min(box.bottom + CLEARANCE - room.bottom, box.top - room.top);
    if (hidden > 0) scroller.current?.scrollTo({ y: scrolled.current + hidden });
  }, [field]);

  // iOS animates the shrinking, and until it is over cuts a scroll short to fit the old height.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', revealField);
    return () => shown.remove();
  }, [revealField]);

  return (
    <NoteFocus value={setField}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
        onLayout={revealField}
        {...props}
      />
    </NoteFocus>
  );
}
