import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import type { Grip, Landing } from './finger-tracker';
import { screenBoxOf } from './screen-box';
import { useTouches } from './touch-context';

/** Gives the view that takes the returned ref every finger that lands on it. */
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
