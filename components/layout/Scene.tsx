import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

// Without the web classes, a browser would go on laying the scene out and let the keyboard into it.
const OUT_OF_VIEW =
  'pointer-events-none opacity-0 web:[content-visibility:hidden] web:[@supports_not_(content-visibility:hidden)]:invisible';

/** One of several views that share a place. Out of view, it is drawn ahead and keeps its state. */
export function Scene({
  inView,
  children,
}: {
  inView: boolean;
  children: ReactNode;
}): ReactElement {
  const unhurried = useDeferredValue(children, null);
  return (
    <View
      collapsable={false}
      aria-hidden={!inView}
      className={`absolute inset-0 ${inView ? '' : OUT_OF_VIEW}`}
    >
      {inView ? children : unhurried}
    </View>
  );
}
