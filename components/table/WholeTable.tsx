import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { NET_AT_BOTTOM } from './projection';

const SMALLEST_HEIGHT = 200;

interface WholeTableProps {
  /** How much of the screen's height to leave for the rest. */
  leaves: number;
  children: ReactNode;
}

/** In a body that scrolls, keeps a diagram small enough to be seen whole. */
export function WholeTable({ leaves, children }: WholeTableProps): ReactElement {
  const height = Math.max(SMALLEST_HEIGHT, useWindowDimensions().height - leaves);
  return (
    <View
      className="w-full self-center"
      style={{ maxWidth: (height * NET_AT_BOTTOM.width) / NET_AT_BOTTOM.height }}
    >
      {children}
    </View>
  );
}
