import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { boundsOf, zonesOf, type ZoneConfig, type ZoneId } from '@/rules/zones';

import type { Box, Projection } from './projection';

export function zoneBox(projection: Projection, config: ZoneConfig, zone: ZoneId): Box {
  const { from, to } = boundsOf(config, zone);
  return projection.boxBetween(
    { x: from.x / 100, y: from.y / 100 },
    { x: to.x / 100, y: to.y / 100 },
  );
}

interface TableTopProps {
  projection: Projection;
  /** Without one, the table is bare. */
  config?: ZoneConfig;
  zoneColor?: string;
}

/** The half table with its zones, lines and net. */
export function TableTop({
  projection,
  config,
  zoneColor = colors.primary[600],
}: TableTopProps): ReactElement {
  const near = projection.toDiagram({ x: 0.5, y: 0 });
  const far = projection.toDiagram({ x: 0.5, y: 1 });
  const net = projection.boxBetween({ x: -0.045, y: -0.006 }, { x: 1.045, y: -0.032 });
  return (
    <>
      <Rect {...projection.surface} fill={colors.table.surface} />
      {config &&
        zonesOf(config).map((zone) => (
          <Rect
            key={zone}
            {...zoneBox(projection, config, zone)}
            fill={zoneColor}
            stroke={colors.table.line}
            strokeWidth={6}
            strokeDasharray="28 22"
          />
        ))}
      <Path
        d={`M${near.x} ${near.y}L${far.x} ${far.y}`}
        stroke={colors.table.line}
        strokeOpacity={0.5}
        strokeWidth={6}
      />
      <Rect {...projection.surface} fill="none" stroke={colors.table.line} strokeWidth={14} />
      <Rect {...net} rx={18} fill={colors.table.net} />
    </>
  );
}
