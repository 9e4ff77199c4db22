import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import type { Projection } from './projection';

interface FitTableProps {
  projection: Projection;
  /** Where the diagram stands when it leaves room over. */
  className?: string;
  children: ReactNode;
}

/** Takes all the room it can, and gives a diagram the most of it that keeps its proportions. */
export function FitTable({
  projection,
  className = 'items-center justify-center',
  children,
}: FitTableProps): ReactElement {
  const [room, onLayout] = useMeasuredSize();
  const proportion = projection.width / projection.height;
  return (
    <View onLayout={onLayout} testID="table-room" className={`flex-1 ${className}`}>
      {room && (
        <View
          className="absolute"
          style={{ width: Math.min(room.width, room.height * proportion) }}
        >
          {children}
        </View>
      )}
    </View>
  );
}
