import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Projection } from './projection';

interface TableCanvasProps {
  projection: Projection;
  /** Lets a browser repaint it without what lies under it, as a phone does. */
  changing?: boolean;
  children: ReactNode;
}

/** An SVG over the whole diagram. Any change redraws a whole SVG, so what changes has its own. */
export function TableCanvas({ projection, changing, children }: TableCanvasProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`pointer-events-none absolute inset-0 ${changing ? 'web:will-change-transform' : ''}`}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${projection.width} ${projection.height}`}>
        {children}
      </Svg>
    </View>
  );
}
