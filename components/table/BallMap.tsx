import type { ReactElement } from 'react';

import { useWords } from '@/hooks/useWords';
import type { Impact } from '@/rules/impacts';
import { missesAmong } from '@/rules/misses';
import { sum } from '@/rules/numbers';
import { placementOf } from '@/rules/placement';
import type { ZoneConfig } from '@/rules/zones';

import { BallMarks, UntappedMisses } from './BallMarks';
import { NET_AT_BOTTOM } from './projection';
import { TableCanvas } from './TableCanvas';
import { TableDiagram } from './TableDiagram';

interface BallMapProps {
  config: ZoneConfig;
  impacts: readonly Impact[];
}

export function BallMap({ config, impacts }: BallMapProps): ReactElement {
  const { t } = useWords();
  const { cells, misses } = placementOf(impacts);
  const label = t('table.mapDescription', {
    onTable: sum(cells),
    inZone: impacts.filter(({ zoneId }) => zoneId).length,
    offTable: sum(Object.values(misses)),
  });
  return (
    <TableDiagram projection={NET_AT_BOTTOM} label={label} config={config} testID="ball-map">
      <TableCanvas projection={NET_AT_BOTTOM}>
        <BallMarks balls={impacts} projection={NET_AT_BOTTOM} />
        <UntappedMisses count={missesAmong(impacts).notTapped} />
      </TableCanvas>
    </TableDiagram>
  );
}
