import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import type { ZoneConfig } from '@/rules/zones';

import type { Projection } from './projection';
import { TableCanvas } from './TableCanvas';
import { MarginLabels, ZoneLabels } from './TableLabels';
import { TableTop } from './TableTop';

interface TableDiagramProps {
  projection: Projection;
  /** The picture in words. */
  label: string;
  config?: ZoneConfig;
  /** When two are scored: whose shots land here, and the class that colours their margin. */
  hitter?: { name: string; ground: string };
  /** Set on exactly the playing surface. */
  testID?: string;
  ref?: Ref<View>;
  /** Drawings and controls that lie over the table. */
  children?: ReactNode;
}

/** The opponent's half and its margin, as wide as its parent. */
export function TableDiagram({
  projection,
  label,
  config,
  hitter,
  testID,
  ref,
  children,
}: TableDiagramProps): ReactElement {
  const { left, top } = projection.place(projection.surface);
  return (
    <View
      ref={ref}
      className={`w-full rounded-xl ${hitter?.ground ?? 'bg-line-subtle'}`}
      style={{ aspectRatio: projection.width / projection.height }}
    >
      <TableCanvas projection={projection}>
        <TableTop projection={projection} config={config} />
        {config && <ZoneLabels projection={projection} config={config} />}
        <MarginLabels projection={projection} hitterName={hitter?.name} />
      </TableCanvas>
      <View
        accessible
        role="img"
        aria-label={label}
        testID={testID}
        className="absolute"
        style={{ left, top, right: left, bottom: top }}
      />
      {children}
    </View>
  );
}
