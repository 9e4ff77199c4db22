import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Projection } from './projection';

/** One sheet of the diagram. Android redraws a whole SVG on any change, so each has its own. */
export function TableLayer({
  projection,
  children,
}: {
  projection: Projection;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${projection.width} ${projection.height}`}>
        {children}
      </Svg>
    </View>
  );
}
