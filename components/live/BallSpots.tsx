import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { Projection } from '@/components/table/projection';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import {
  CELLS,
  MISS_DIRECTIONS,
  type Depth,
  type Lane,
  type MissDirection,
} from '@/rules/placement';
import type { Point } from '@/rules/table';

// Whatever the zones' size, the outer spots are inside them and the middle ones are not.
const LANE_X: Record<Lane, number> = { left: 0.08, centre: 0.5, right: 0.92 };
const DEPTH_Y: Record<Depth, number> = { short: 0.17, middle: 0.48, long: 0.92 };
const MISS_POINTS: Record<MissDirection, Point> = {
  net: { x: 0.29, y: -0.08 },
  long: { x: 0.29, y: 1.07 },
  wide: { x: 1.051, y: 0.7 },
};

interface BallSpotsProps {
  projection: Projection;
  hitterName?: string;
  onPress: (point: Point) => void;
}

/** Unseen buttons over the table, for a keyboard or a screen reader. Fingers pass through them. */
export function BallSpots({ projection, hitterName, onPress }: BallSpotsProps): ReactNode {
  const { t } = useWords();
  const spots = [
    ...CELLS.map(({ depth, lane }) => ({
      label: t('live.spot', { depth: t(`place.${depth}`), lane: t(`place.${lane}`) }),
      point: { x: LANE_X[lane], y: DEPTH_Y[depth] },
    })),
    ...MISS_DIRECTIONS.map((direction) => ({
      label: t('live.missSpot', { direction: t(`miss.${direction}`) }),
      point: MISS_POINTS[direction],
    })),
  ];
  return spots.map(({ label, point }) => (
    <Pressable
      key={label}
      role="button"
      aria-label={joinDetails(hitterName, label)}
      onPress={() => onPress(point)}
      onAccessibilityTap={() => onPress(point)}
      className="pointer-events-none absolute -ml-6 -mt-6 h-12 w-12 rounded-full"
      style={projection.place(projection.toDiagram(point))}
    />
  ));
}
