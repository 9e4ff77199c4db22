import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useScreenShape } from '@/hooks/useScreenShape';

import type { ColumnsProps } from './Columns';
import { ScrollBody } from './ScrollBody';

/** A screen's body. On a wide screen each column scrolls alone, so a long list hides nothing. */
export function ScrollColumns({ first, second }: ColumnsProps): ReactElement {
  const { wide } = useScreenShape();
  return (
    <View className="w-full max-w-page flex-1 flex-row self-center">
      <ScrollBody>
        {first}
        {!wide && second}
      </ScrollBody>
      {wide && <ScrollBody>{second}</ScrollBody>}
    </View>
  );
}
