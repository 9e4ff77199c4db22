import { Children, isValidElement, type ReactNode } from 'react';
import { View, type MeasureOnSuccessCallback } from 'react-native';

import type { ScreenBox } from '@/components/touch/screen-box';
import type { Point } from '@/rules/table';

// Jest lays nothing out. Here a half is drawn at two points a centimetre, with the rest beside it.
const DIAGRAM = { left: 10, top: 200, width: 381, height: 350 };
const MARGIN = 38;
const SURFACE = { width: 305, height: 274 };
const BESIDE_THE_TABLE = [
  'clock',
  'kind-landed',
  'kind-out',
  'kind-winner',
  'kind-smashWon',
  'kind-smashLost',
  'undo',
  'pause',
  'see-result',
  'end',
  'swap-ends',
  'handle-left',
  'handle-right',
  'handle-rear',
];
const PLACES: Record<string, ScreenBox> = {
  table: DIAGRAM,
  'zone-table': DIAGRAM,
  'table-a': DIAGRAM,
  'table-b': { ...DIAGRAM, top: DIAGRAM.top + DIAGRAM.height },
  ...Object.fromEntries(
    BESIDE_THE_TABLE.map((id, row) => [id, { left: 500, top: 60 * row, width: 180, height: 48 }]),
  ),
};

type Props = { testID?: string; children?: ReactNode };

/** A view stands where it, or the child that it wraps, has a place. */
function placeOf({ props }: { props: Props }) {
  const children = Children.toArray(props.children).filter(isValidElement<Props>);
  const places = [{ props }, ...children].map((view) => PLACES[view.props.testID ?? '']);
  return places.find(Boolean) ?? { left: 0, top: 0, width: 0, height: 0 };
}

/** A root view need not start at the top of its window. */
const ROOT_TOP = 24;

Object.assign(View.prototype, {
  measure(this: View, onMeasured: MeasureOnSuccessCallback) {
    const { left, top, width, height } = placeOf(this);
    onMeasured(0, 0, width, height, left, top);
  },
  getBoundingClientRect(this: View) {
    const place = placeOf(this);
    return { ...place, top: place.top + ROOT_TOP };
  },
});

export interface Spot {
  testID: string;
  pageX: number;
  pageY: number;
}

export function middleOf(testID: string): Spot {
  const { left, top, width, height } = PLACES[testID]!;
  return { testID, pageX: left + width / 2, pageY: top + height / 2 };
}

/** As on a half whose net is at the bottom. */
export function onTable({ x, y }: Point, testID = 'table'): Spot {
  const { left, top } = PLACES[testID]!;
  return {
    testID,
    pageX: left + MARGIN + x * SURFACE.width,
    pageY: top + MARGIN + (1 - y) * SURFACE.height,
  };
}
