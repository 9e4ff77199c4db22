import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import type { Grip, Landing } from './finger-tracker';
import { screenBoxOf } from './screen-box';
import { useTouches } from './touch-context';

/**
 * Gives the view that takes the returned ref every finger that lands on it. Do not wrap the caller
 * in `memo`: there, React 19.2's `useEffectEvent` keeps its first handler for good.
 */
export function useTouchTarget(
  onLand: (landing: Landing) => Grip | undefined,
): RefObject<View | null> {
  const { tracker } = useTouches();
  const view = useRef<View>(null);
  const land = useEffectEvent(onLand);
  useLayoutEffect(
    () => tracker.add({ box: () => screenBoxOf(view.current), onLand: (landing) => land(landing) }),
    [tracker],
  );
  return view;
}
