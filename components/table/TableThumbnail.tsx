import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { ZoneConfig } from '@/rules/zones';

import { NET_AT_BOTTOM } from './projection';
import { TableTop } from './TableTop';

interface TableThumbnailProps {
  config?: ZoneConfig;
  size: number;
  children?: ReactNode;
}

export function TableThumbnail({ config, size, children }: TableThumbnailProps): ReactElement {
  const { x, y, width, height } = NET_AT_BOTTOM.boxBetween(
    { x: -0.05, y: -0.04 },
    { x: 1.05, y: 1 },
  );
  return (
    <Svg
      aria-hidden
      width={size}
      height={Math.round((size * height) / width)}
      viewBox={`${x} ${y} ${width} ${height}`}
    >
      <TableTop projection={NET_AT_BOTTOM} config={config} />
      {children}
    </Svg>
  );
}
