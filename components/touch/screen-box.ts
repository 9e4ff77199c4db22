import { Platform, type View } from 'react-native';

export interface ScreenBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

/**
 * Where a view is, in the coordinates of touches. On a phone, `getBoundingClientRect` counts from
 * another origin. In a browser, `measure` answers too late.
 */
export function screenBoxOf(view: View | null): ScreenBox | undefined {
  if (Platform.OS === 'web') return view?.getBoundingClientRect();
  let box: ScreenBox | undefined;
  view?.measure((_x, _y, width, height, left, top) => (box = { left, top, width, height }));
  return box;
}
