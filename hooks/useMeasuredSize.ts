import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

export function useMeasuredSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  // A browser reports a covered screen as empty.
  return [size, ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)];
}
