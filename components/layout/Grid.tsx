import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Equal cells, as tall as the tallest of their row. */
export function Grid({
  columns,
  children,
}: {
  columns: number;
  children: ReactNode;
}): ReactElement {
  // Rounded down, or the last cell of a row may not fit.
  const width = `${Math.floor(10_000 / columns) / 100}%` as const;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="p-1" style={{ width }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
