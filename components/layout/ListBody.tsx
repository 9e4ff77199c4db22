import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** A screen's body for a list too long to draw at once. */
export function ListBody<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      initialNumToRender={9}
      maxToRenderPerBatch={5}
      windowSize={5}
      contentContainerClassName="w-full max-w-reading grow self-center px-4 pb-4 pt-3"
      {...props}
    />
  );
}
