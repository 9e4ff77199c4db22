import { useRef, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SLOW_PRESS_MS } from './timing';
import { useTouchTarget } from './useTouchTarget';

export interface FingerButtonProps extends ViewProps {
  /** Names what a press would do now; none disables it. A double tap never has two effects. */
  effect: string | undefined;
  /** Called as the finger lands. Gives what to do if that turns out to be a press. */
  prepare: () => () => void;
}

/** A button that works whatever other fingers are doing, and that a resting thumb never presses. */
export function FingerButton({ effect, prepare, ...props }: FingerButtonProps): ReactElement {
  const [held, setHeld] = useState(false);
  const latestEffect = useRef<string>(undefined);

  const view = useTouchTarget(({ isSecondTap }) => {
    if (!effect || (isSecondTap && effect !== latestEffect.current)) return undefined;
    // Until this finger lifts there is nothing to repeat, so two that land together are one press.
    latestEffect.current = undefined;
    const press = prepare();
    setHeld(true);
    return {
      onRelease(heldMs = Infinity) {
        latestEffect.current = effect;
        setHeld(false);
        if (heldMs < SLOW_PRESS_MS) press();
      },
    };
  });

  function pressWithoutFinger(): void {
    if (effect) prepare()();
  }

  // A click with no click count comes from a keyboard or a screen reader.
  function onClick({ nativeEvent }: { nativeEvent: { detail?: number } }): void {
    if (!nativeEvent.detail) pressWithoutFinger();
  }

  return (
    <View
      ref={view}
      accessible
      focusable={!!effect}
      role="button"
      aria-disabled={!effect}
      onAccessibilityTap={pressWithoutFinger}
      style={held && { opacity: 0.6 }}
      {...{ onClick }}
      {...props}
    />
  );
}
