import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent, type PointerEvent } from 'react-native';

import { createTouchRouting, type Finger, type TouchRouting } from './touch-routing';

export const Routing = createContext<TouchRouting | undefined>(undefined);

const isCrowded = ({ nativeEvent }: GestureResponderEvent): boolean =>
  nativeEvent.touches.length > 1;

const fingersOf = ({ nativeEvent }: GestureResponderEvent): Finger[] =>
  Array.from(nativeEvent.changedTouches);

// A phone reports a mouse as a touch; a browser does not.
function mouseOf({ nativeEvent: { pointerType, button, pageX, pageY } }: PointerEvent): Finger[] {
  const isMouse = Platform.OS === 'web' && pointerType === 'mouse' && button === 0;
  return isMouse ? [{ identifier: 'mouse', pageX, pageY }] : [];
}

/**
 * Stands around the whole app and hit-tests each finger for Live. Android sends a second finger to
 * the first one's view, so a thumb resting anywhere would otherwise swallow every tap.
 */
export function TouchRouter({ children }: { children: ReactNode }): ReactElement {
  const [routing] = useState(createTouchRouting);

  function onTouchEnd(event: GestureResponderEvent): void {
    for (const finger of fingersOf(event)) {
      // A browser must not follow up with a click of its own.
      if (routing.up(finger, event.timeStamp) && event.cancelable) event.preventDefault();
    }
  }

  return (
    <View
      className="flex-1"
      onTouchStart={(event) =>
        fingersOf(event).forEach((finger) =>
          routing.down(finger, event.timeStamp, isCrowded(event)),
        )
      }
      onTouchEnd={onTouchEnd}
      onTouchCancel={(event) => fingersOf(event).forEach(routing.cancel)}
      onPointerDown={(event) =>
        mouseOf(event).forEach((mouse) => routing.down(mouse, event.timeStamp, false))
      }
      onPointerUp={(event) => mouseOf(event).forEach((mouse) => routing.up(mouse, event.timeStamp))}
      onStartShouldSetResponderCapture={(event) => routing.hasTargets() && isCrowded(event)}
    >
      <Routing value={routing}>{children}</Routing>
    </View>
  );
}
