import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

// Rounded down, or the last cell of a row may not fit.
const CELLS = { 2: 'w-1/2 p-1', 3: 'w-[33.33%] p-1', 4: 'w-1/4 p-1', 6: 'w-[16.66%] p-1' };

interface GridProps {
  columns: keyof typeof CELLS;
  children: ReactNode;
}

/** Equal cells, as tall as the tallest of their row. */
export function Grid({ columns, children }: GridProps): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (child) => child && <View className={CELLS[columns]}>{child}</View>)}
    </View>
  );
}
