import { useRef, type ReactElement } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Room for the error under a field. */
const CLEARANCE = 28;

/** When the keyboard shrinks it, it scrolls the field that has the focus back into view. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  function revealFocusedField(): void {
    // A browser does this itself.
    if (Platform.OS === 'web') return;
    const field = TextInput.State.currentlyFocusedInput();
    const frame = field && scroller.current?.getNativeScrollRef();
    if (!frame?.contains(field)) return;
    const [box, room] = [field.getBoundingClientRect(), frame.getBoundingClientRect()];
    const hidden = Math.min(box.bottom + CLEARANCE - room.bottom, box.top - room.top);
    if (hidden > 0) scroller.current?.scrollTo({ y: scrolled.current + hidden });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocusedField}
      {...props}
    />
  );
}
