import { Children, isValidElement, type ReactNode } from 'react';
import { View, type MeasureOnSuccessCallback } from 'react-native';

import type { Point } from '@/rules/table';

// Jest lays nothing out. Here the table is drawn at two points a centimetre, buttons below it.
const DIAGRAM = { left: 10, top: 200, width: 381, height: 350 };
const SURFACE = { left: 48, top: 238, width: 305, height: 274 };
const PLACES: Record<string, typeof DIAGRAM> = {
  clock: { left: 10, top: 100, width: 381, height: 60 },
  table: DIAGRAM,
  'zone-table': DIAGRAM,
  'kind-out': { left: 210, top: 600, width: 180, height: 56 },
  undo: { left: 10, top: 670, width: 180, height: 48 },
  pause: { left: 210, top: 670, width: 180, height: 48 },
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

export const onTable = ({ x, y }: Point): Spot => ({
  testID: 'table',
  pageX: SURFACE.left + x * SURFACE.width,
  pageY: SURFACE.top + (1 - y) * SURFACE.height,
});
