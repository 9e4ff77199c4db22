import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import type { ZoneConfig } from '@/rules/zones';

import type { Projection } from './projection';
import { MarginLabels, ZoneLabels } from './TableLabels';
import { TableLayer } from './TableLayer';
import { TableTop } from './TableTop';

interface TableDiagramProps {
  projection: Projection;
  /** The picture in words. */
  label: string;
  config?: ZoneConfig;
  /** Set on exactly the playing surface. */
  testID?: string;
  ref?: Ref<View>;
  /** Layers and controls that lie over the table. */
  children?: ReactNode;
}

/** The opponent's half and its margin, as wide as its parent. */
export function TableDiagram({
  projection,
  label,
  config,
  testID,
  ref,
  children,
}: TableDiagramProps): ReactElement {
  const { left, top } = projection.place(projection.surface);
  return (
    <View
      ref={ref}
      className="w-full rounded-xl bg-table-margin"
      style={{ aspectRatio: projection.width / projection.height }}
    >
      <TableLayer projection={projection}>
        <TableTop projection={projection} config={config} />
        {config && <ZoneLabels projection={projection} config={config} />}
        <MarginLabels projection={projection} />
      </TableLayer>
      <View
        accessible
        role="img"
        aria-label={label}
        testID={testID}
        // In front, so that a browser soon finds what a finger has touched.
        className="absolute web:z-10"
        style={{ left, top, right: left, bottom: top }}
      />
      {children}
    </View>
  );
}
