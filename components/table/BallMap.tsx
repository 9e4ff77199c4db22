import type { ReactElement } from 'react';

import { useWords } from '@/hooks/useWords';
import type { Impact } from '@/rules/impacts';
import { sum } from '@/rules/numbers';
import { placementOf } from '@/rules/placement';
import type { ZoneConfig } from '@/rules/zones';

import { BallMarks } from './BallMarks';
import { NET_AT_BOTTOM } from './projection';
import { TableDiagram } from './TableDiagram';
import { TableLayer } from './TableLayer';

export function BallMap({
  config,
  impacts,
}: {
  config: ZoneConfig;
  impacts: readonly Impact[];
}): ReactElement {
  const { t } = useWords();
  const { cells, misses } = placementOf(impacts);
  const label = t('table.mapInWords', {
    onTable: sum(cells),
    inZone: impacts.filter(({ zoneId }) => zoneId).length,
    offTable: sum(Object.values(misses)),
  });
  return (
    <TableDiagram projection={NET_AT_BOTTOM} label={label} config={config} testID="ball-map">
      <TableLayer projection={NET_AT_BOTTOM}>
        <BallMarks balls={impacts} projection={NET_AT_BOTTOM} />
      </TableLayer>
    </TableDiagram>
  );
}
