import { startTransition, useOptimistic, useRef, type ReactElement } from 'react';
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

export function ZoneCanvas({ config: draft, onChange }: ZoneEditorProps): ReactElement {
  const { t, say } = useWords();
  const diagram = useRef<View>(null);
  const [config, showAtOnce] = useOptimistic(draft);
  const size = sizeOf(config);

  // The picture follows the finger; the rest of the screen catches up between frames.
  function resize(changes: Partial<ZoneConfig>): void {
    startTransition(() => {
      showAtOnce({ ...config, ...changes });
      onChange(changes);
    });
  }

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
              onResize={(pct) => resize({ [size.field]: pct })}
            />
          ))}
      </TableDiagram>
    </FitTable>
  );
}
