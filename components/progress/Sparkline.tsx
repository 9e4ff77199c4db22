import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { TrendLine } from './ChartMarks';

const WIDTH = 44;
const HEIGHT = 20;
const PADDING = 2;

/** The shape of two results or more. The figures stand beside it. */
export function Sparkline({ values }: { values: readonly number[] }): ReactElement {
  const lowest = Math.min(...values);
  const spread = Math.max(...values) - lowest;
  const points = values.map((value, index) => ({
    x: PADDING + (WIDTH * index) / (values.length - 1),
    y: PADDING + HEIGHT * (spread === 0 ? 0.5 : 1 - (value - lowest) / spread),
  }));
  return (
    <Svg aria-hidden width={WIDTH + 2 * PADDING} height={HEIGHT + 2 * PADDING}>
      <TrendLine through={points} />
    </Svg>
  );
}
