import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, type FlatListProps } from 'react-native';

const SHORTEST_ROW = 56;
const TITLE_AND_TABS = 112;

/** A screen's body for a list too long to draw at once. It starts with a screenful of rows. */
export function ListBody<Item>(props: FlatListProps<Item>): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <FlatList
      initialNumToRender={Math.max(1, Math.floor((height - TITLE_AND_TABS) / SHORTEST_ROW))}
      maxToRenderPerBatch={5}
      windowSize={5}
      // Android would close a row's open dialog when the keyboard pushes that row out of view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-page grow self-center px-4 pb-4"
      {...props}
    />
  );
}
