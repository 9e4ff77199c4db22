import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Hint } from '@/components/ui/Text';

import { Row, type RowProps } from './Row';

/** A row that leads somewhere, with the value that can be changed there. */
export function LinkRow({
  value,
  ...row
}: Omit<RowProps, 'trailing'> & { value?: string }): ReactElement {
  const trailing = (
    <View className="max-w-full flex-row items-center gap-1">
      {!!value && <Hint className="shrink">{value}</Hint>}
      <Icon name="chevron-right" />
    </View>
  );
  return <Row {...row} trailing={trailing} />;
}
