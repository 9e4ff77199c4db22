import { Fragment, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { useWords } from '@/hooks/useWords';
import { NO_VALUE } from '@/i18n/formats';
import { CELLS, cellShare, type Placement } from '@/rules/placement';

import { NET_AT_BOTTOM } from './projection';
import { TableDiagram } from './TableDiagram';
import { TableLabel } from './TableLabels';
import { TableLayer } from './TableLayer';

/** The table in nine cells, each shaded by its share of the balls that landed. */
export function PlacementGrid({ placement }: { placement: Placement }): ReactElement {
  const { t, format } = useWords();
  const fullest = Math.max(1, ...placement.cells);
  const cells = CELLS.map(({ depth, lane, row, column, index }) => {
    const count = placement.cells[index] ?? 0;
    const share = cellShare(placement, index);
    return {
      count,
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
      label={t('table.gridInWords', { shares })}
      testID="placement-grid"
    >
      <TableLayer projection={NET_AT_BOTTOM}>
        <Rect {...NET_AT_BOTTOM.surface} fill={colors.table.surface} />
        {cells.map(({ count, name, share, box }) => {
          const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
          return (
            <Fragment key={name}>
              <Rect
                {...box}
                fill={colors.primary[600]}
                fillOpacity={count / fullest}
                stroke={colors.table.line}
                strokeWidth={6}
              />
              <TableLabel x={x} y={count > 0 ? y - 40 : y} size={116}>
                {share}
              </TableLabel>
              {count > 0 && (
                <TableLabel x={x} y={y + 84} size={68}>
                  {t('count.balls', { count })}
                </TableLabel>
              )}
            </Fragment>
          );
        })}
      </TableLayer>
    </TableDiagram>
  );
}
