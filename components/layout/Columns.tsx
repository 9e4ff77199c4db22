import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenShape } from '@/hooks/useScreenShape';

export interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a wide screen, one above the other otherwise. */
export function Columns({ first, second }: ColumnsProps): ReactElement {
  const { wide } = useScreenShape();
  const column = wide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={wide ? 'flex-row items-start gap-4' : 'gap-3'}>
      <View className={column}>{first}</View>
      <View className={column}>{second}</View>
    </View>
  );
}
