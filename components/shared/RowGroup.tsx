import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { variants } from '@/components/ui/variants';

/** Rows in one card. Its own colour shows between them as hairlines. */
export function RowGroup(props: ViewProps): ReactElement {
  return (
    <View
      className="gap-px overflow-hidden rounded-xl border border-line-subtle bg-line-subtle"
      {...props}
    />
  );
}

const sliceStyle = variants({
  base: 'overflow-hidden border-x border-b border-line-subtle',
  variants: { first: { true: 'rounded-t-xl border-t' }, last: { true: 'rounded-b-xl' } },
});

interface RowGroupSliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of such a card, for a virtual list. */
export function RowGroupSlice({ children, ...place }: RowGroupSliceProps): ReactElement {
  return <View className={sliceStyle(place)}>{children}</View>;
}
