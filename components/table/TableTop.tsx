import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/colors';
import type { ZoneId } from '@/rules/scorers';
import { zoneCorners, zonesOf, type ZoneConfig } from '@/rules/zones';

import type { Box, Projection } from './projection';

export function zoneBox(projection: Projection, config: ZoneConfig, zone: ZoneId): Box {
  const { from, to } = zoneCorners(config, zone);
  return projection.boxBetween(
    { x: from.x / 100, y: from.y / 100 },
    { x: to.x / 100, y: to.y / 100 },
  );
}

interface TableTopProps {
  projection: Projection;
  /** Without one, the table is bare. */
  config?: ZoneConfig;
}

/** The half table with its zones, lines and net. */
export function TableTop({ projection, config }: TableTopProps): ReactElement {
  const near = projection.toDiagram({ x: 0.5, y: 0 });
  const far = projection.toDiagram({ x: 0.5, y: 1 });
  const net = projection.boxBetween({ x: -0.045, y: -0.005 }, { x: 1.045, y: -0.028 });
  return (
    <>
      <Rect {...projection.surface} fill={colors.primary.DEFAULT} />
      {config &&
        zonesOf(config).map((zone) => (
          <Rect key={zone} {...zoneBox(projection, config, zone)} fill={colors.sage.DEFAULT} />
        ))}
      <Path
        d={`M${near.x} ${near.y}L${far.x} ${far.y}`}
        stroke={colors.card}
        strokeOpacity={0.5}
        strokeWidth={6}
      />
      <Rect {...projection.surface} fill="none" stroke={colors.card} strokeWidth={14} />
      <Rect {...net} rx={16} fill={colors.ink} />
    </>
  );
}
