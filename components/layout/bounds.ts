import { Platform, type View } from 'react-native';

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/**
 * On a phone, touches and `measure` count from the root view, and `getBoundingClientRect` from the
 * window. In a browser, `measure` answers too late.
 */
export function boundsOf(view: View | null): Bounds | undefined {
  if (Platform.OS === 'web') return view?.getBoundingClientRect();
  let bounds: Bounds | undefined;
  view?.measure((_x, _y, width, height, left, top) => (bounds = { left, top, width, height }));
  return bounds;
}
