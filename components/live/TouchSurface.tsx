import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { Platform, View, type GestureResponderEvent, type PointerEvent } from 'react-native';

import { DOUBLE_TAP_MS } from '@/constants/timing';
import { useSettled } from '@/hooks/useSettled';

import {
  createTouchRouting,
  type Bounds,
  type Finger,
  type OnFingerDown,
  type TouchRouting,
} from './touch-routing';

const Routing = createContext<TouchRouting | undefined>(undefined);

/**
 * On a phone, touches and `measure` count from the root view, and `getBoundingClientRect` from the
 * window. In a browser, `measure` answers too late.
 */
function boundsOf(view: View | null): Bounds | undefined {
  if (Platform.OS === 'web') return view?.getBoundingClientRect();
  let bounds: Bounds | undefined;
  view?.measure((_x, _y, width, height, left, top) => (bounds = { left, top, width, height }));
  return bounds;
}

/** Gives the view that takes the returned ref every finger that lands on it. */
export function useTouchTarget(onDown: OnFingerDown): RefObject<View | null> {
  const routing = use(Routing);
  const view = useRef<View>(null);
  useLayoutEffect(
    () => routing?.add({ bounds: () => boundsOf(view.current), onDown }),
    [routing, onDown],
  );
  return view;
}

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
 * Hit-tests each finger itself. Android sends a second finger to the first one's view, so a thumb
 * resting anywhere would otherwise swallow every tap.
 */
export function TouchSurface({ children }: { children: ReactNode }): ReactElement {
  const [routing] = useState(createTouchRouting);
  // The second touch of a double tap on Start is not a ball.
  const settled = useSettled(DOUBLE_TAP_MS);

  function onTouchEnd(event: GestureResponderEvent): void {
    for (const finger of fingersOf(event)) {
      // A browser must not follow up with a click of its own.
      if (routing.up(finger, event.timeStamp) && event.cancelable) event.preventDefault();
    }
  }

  return (
    <View
      testID="live"
      className="flex-1 touch-none select-none"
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
      onStartShouldSetResponderCapture={isCrowded}
    >
      <View className="flex-1" style={{ pointerEvents: settled ? 'auto' : 'none' }}>
        <Routing value={settled ? routing : undefined}>{children}</Routing>
      </View>
    </View>
  );
}
