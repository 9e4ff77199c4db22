import {
  use,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { Platform, View } from 'react-native';

import { boundsOf } from '@/components/layout/bounds';
import { DOUBLE_TAP_MS } from '@/constants/timing';
import { useSettled } from '@/hooks/useSettled';

import type { OnFingerDown } from './touch-routing';
import { Routing } from './TouchRouter';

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

export function TouchSurface({ children }: { children: ReactNode }): ReactElement {
  const routing = use(Routing);
  // The second touch of a double tap on Start is not a ball.
  const settled = useSettled(DOUBLE_TAP_MS);

  // A browser would search the page for a place to put its caret after every ball.
  useLayoutEffect(() => {
    if (Platform.OS === 'web') getSelection()?.removeAllRanges();
  }, []);

  return (
    <View
      testID="live"
      className="flex-1 touch-none"
      style={{ pointerEvents: settled ? 'auto' : 'none' }}
    >
      <Routing value={settled ? routing : undefined}>{children}</Routing>
    </View>
  );
}
