import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

export interface CheckableProps extends PressableProps {
  role: 'radio' | 'checkbox' | 'switch';
  checked: boolean;
  onPress: () => void;
}

/** Anything that is on or off, as a screen reader and a keyboard expect it. */
export function Checkable({ checked, ...props }: CheckableProps): ReactElement {
  // react-native-web answers the space bar on buttons only.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Pressable aria-checked={checked} {...Platform.select({ web: { onKeyDown } })} {...props} />
  );
}
