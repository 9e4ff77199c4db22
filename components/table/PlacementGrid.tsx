import { Fragment, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { useWords } from '@/hooks/useWords';
import { NO_VALUE } from '@/i18n/formats';
import { CELLS, cellShare, type Placement } from '@/rules/placement';
import { zonesOf, type ZoneConfig } from '@/rules/zones';

import { NET_AT_BOTTOM } from './projection';
import { TableCanvas } from './TableCanvas';
import { TableDiagram } from './TableDiagram';
import { TableLabel } from './TableLabels';
import { zoneBox } from './TableTop';

/** Any darker, and the figures on the fullest cell would be hard to read. */
const MOST_HEAT = 0.7;

interface PlacementGridProps {
  placement: Placement;
  config: ZoneConfig;
}

/** The table in nine cells, each shaded by its share of the balls, with the zones outlined. */
export function PlacementGrid({ placement, config }: PlacementGridProps): ReactElement {
  const { t, format } = useWords();
  const fullest = Math.max(1, ...placement.cells);
  const cells = CELLS.map(({ depth, lane, row, column, index }) => {
    const share = cellShare(placement, index);
    return {
      count: placement.cells[index] ?? 0,
      name: `${t(`place.${depth}`)} ${t(`place.${lane}`)}`,
      share: share === undefined ? NO_VALUE : format.percent(share),
      box: NET_AT_BOTTOM.boxBetween(
        { x: column / 3, y: row / 3 },
        { x: (column + 1) / 3, y: (row + 1) / 3 },
      ),
    };
  });
  const shares = cells.map(({ name, share }) => `${name} ${share}`).join(', ');

  return (
    <TableDiagram
      projection={NET_AT_BOTTOM}
      label={t('table.gridDescription', { shares })}
      testID="placement-grid"
    >
      <TableCanvas projection={NET_AT_BOTTOM}>
        <Rect {...NET_AT_BOTTOM.surface} fill={colors.clay.tint} />
        {cells.map(({ count, name, box }) => (
          <Rect
            key={name}
            {...box}
            fill={colors.clay.DEFAULT}
            fillOpacity={(MOST_HEAT * count) / fullest}
            stroke={colors.card}
            strokeWidth={8}
          />
        ))}
        {zonesOf(config).map((zone) => (
          <Rect
            key={zone}
            {...zoneBox(NET_AT_BOTTOM, config, zone)}
            fill="none"
            stroke={colors.sage.DEFAULT}
            strokeWidth={22}
          />
        ))}
        {cells.map(({ count, name, share, box }) => {
          const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
          return (
            <Fragment key={name}>
              <TableLabel x={x} y={count > 0 ? y - 40 : y} size={112} color={colors.ink}>
                {share}
              </TableLabel>
              {count > 0 && (
                <TableLabel x={x} y={y + 84} size={64} color={colors.ink}>
                  {t('count.balls', { count })}
                </TableLabel>
              )}
            </Fragment>
          );
        })}
      </TableCanvas>
    </TableDiagram>
  );
}
