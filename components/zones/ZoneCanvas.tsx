import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';

import { FitTable } from '@/components/table/FitTable';
import { NET_AT_BOTTOM } from '@/components/table/projection';
import { TableDiagram } from '@/components/table/TableDiagram';
import { useWords } from '@/hooks/useWords';
import { sizeOf, zonesOf, type ZoneConfig } from '@/rules/zones';

import { ZoneHandle } from './ZoneHandle';

export interface ZoneEditorProps {
  config: ZoneConfig;
  onChange: (changes: Partial<ZoneConfig>) => void;
}

export function ZoneCanvas({ config, onChange }: ZoneEditorProps): ReactElement {
  const { t, say } = useWords();
  const diagram = useRef<View>(null);
  const size = sizeOf(config);
  return (
    <FitTable projection={NET_AT_BOTTOM}>
      <TableDiagram
        ref={diagram}
        projection={NET_AT_BOTTOM}
        label={t('table.inWords', { zones: say.zones(config) })}
        config={config}
        testID="zone-table"
      >
        {size &&
          zonesOf(config).map((zone) => (
            <ZoneHandle
              key={zone}
              zone={zone}
              size={size}
              diagram={diagram}
              onResize={(pct) => onChange({ [size.field]: pct })}
            />
          ))}
      </TableDiagram>
    </FitTable>
  );
}
