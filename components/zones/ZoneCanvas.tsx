import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';

import { FitTable } from '@/components/table/FitTable';
import { NET_AT_BOTTOM } from '@/components/table/projection';
import { TableDiagram } from '@/components/table/TableDiagram';
import type { Grip } from '@/components/touch/finger-tracker';
import { screenBoxOf } from '@/components/touch/screen-box';
import { useWords } from '@/hooks/useWords';
import { snap } from '@/rules/numbers';
import type { ZoneId } from '@/rules/scorers';
import type { Point } from '@/rules/table';
import { sizeOf, zonesOf, type ZoneConfig } from '@/rules/zones';

import { ZoneHandle } from './ZoneHandle';

export interface ZoneEditorProps {
  config: ZoneConfig;
  onChange: (changes: Partial<ZoneConfig>) => void;
}

export function ZoneCanvas({ config, onChange }: ZoneEditorProps): ReactElement {
  const { t, say } = useWords();
  const diagram = useRef<View>(null);
  const dragging = useRef(false);
  const size = sizeOf(config);

  /** The first finger keeps the handles until it lifts. */
  function startDrag(zone: ZoneId): Grip | undefined {
    const box = screenBoxOf(diagram.current);
    if (dragging.current || !size || !box) return undefined;
    dragging.current = true;
    const { surface, width } = NET_AT_BOTTOM;
    const unitsPerPoint = width / box.width;
    const growthOf = ({ x, y }: Point): number =>
      size.field === 'rearDepthPct'
        ? y / surface.height
        : (zone === 'left' ? x : -x) / surface.width;
    return {
      onMove: (offset) => resize(size.pct + 100 * unitsPerPoint * growthOf(offset)),
      onRelease: () => (dragging.current = false),
    };
  }

  function resize(pct: number): void {
    if (size) onChange({ [size.field]: snap(pct, size.range) });
  }

  return (
    <FitTable projection={NET_AT_BOTTOM} className="items-center justify-start">
      <TableDiagram
        ref={diagram}
        projection={NET_AT_BOTTOM}
        label={t('table.description', { zones: say.zones(config) })}
        config={config}
        testID="zone-table"
      >
        {size &&
          zonesOf(config).map((zone) => (
            <ZoneHandle
              key={zone}
              zone={zone}
              size={size}
              onGrab={() => startDrag(zone)}
              onResize={resize}
            />
          ))}
      </TableDiagram>
    </FitTable>
  );
}
