import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Projection } from './projection';

interface TableLayerProps {
  projection: Projection;
  changesOften?: boolean;
  children: ReactNode;
}

/** One sheet of the diagram. Any change redraws a whole SVG, so what changes has its own. */
export function TableLayer({ projection, changesOften, children }: TableLayerProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`pointer-events-none absolute inset-0 ${changesOften ? 'web:block web:will-change-transform' : ''}`}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${projection.width} ${projection.height}`}>
        {children}
      </Svg>
    </View>
  );
}
