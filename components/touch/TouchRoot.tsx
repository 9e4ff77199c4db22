import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  View,
  type GestureResponderEvent,
  type PointerEvent,
  type ViewProps,
} from 'react-native';
import { createStore } from 'zustand';

import { createFingerTracker, type Finger } from './finger-tracker';
import { TouchContext } from './touch-context';
import { TouchShield } from './TouchShield';

const fingersOf = ({ nativeEvent }: GestureResponderEvent): Finger[] =>
  Array.from(nativeEvent.changedTouches);

function mouseOf({
  nativeEvent: { pointerType, button, buttons, pageX, pageY },
}: PointerEvent): Finger[] {
  const isMainButton = pointerType === 'mouse' && (button === 0 || buttons === 1);
  return isMainButton ? [{ identifier: 'mouse', pageX, pageY }] : [];
}

interface TouchRootProps {
  noteActivity: () => void;
  children: ReactNode;
}

/**
 * Stands around the whole app, and hands every finger to the tracker. Android sends a second
 * finger to the first one's view, so a thumb resting anywhere would otherwise swallow each tap.
 */
export function TouchRoot({ noteActivity, children }: TouchRootProps): ReactElement {
  const [tracker] = useState(createFingerTracker);
  const [pauses] = useState(() => createStore(() => 0));
  const touches = useMemo(
    () => ({ tracker, pauses, noteActivity }),
    [tracker, pauses, noteActivity],
  );

  function land(fingers: Finger[], time: number): void {
    noteActivity();
    if (pauses.getState() === 0) for (const finger of fingers) tracker.land(finger, time);
  }

  function lift(fingers: Finger[], event: GestureResponderEvent | PointerEvent): void {
    // A browser must not follow up with a click of its own.
    for (const finger of fingers)
      if (tracker.lift(finger, event.timeStamp) && event.cancelable) event.preventDefault();
  }

  // A phone reports a mouse as a touch; a browser does not.
  const mouseHandlers: ViewProps = {
    onPointerDown: (event) => land(mouseOf(event), event.timeStamp),
    onPointerMove: (event) => mouseOf(event).forEach(tracker.move),
    onPointerUp: (event) => lift(mouseOf(event), event),
  };

  return (
    <View
      className="flex-1"
      onTouchStart={(event) => land(fingersOf(event), event.timeStamp)}
      onTouchMove={(event) => fingersOf(event).forEach(tracker.move)}
      onTouchEnd={(event) => lift(fingersOf(event), event)}
      onTouchCancel={(event) => fingersOf(event).forEach(tracker.cancel)}
      {...(Platform.OS === 'web' && mouseHandlers)}
    >
      <TouchContext value={touches}>
        {children}
        <TouchShield testID="touch-shield" />
      </TouchContext>
    </View>
  );
}
