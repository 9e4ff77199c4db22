import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ImpactKind } from '@/rules/scorers';

import { MARKS } from './marks';

/** A kind's mark, as a legend beside its name. */
export function MarkIcon({ kind }: { kind: ImpactKind }): ReactElement {
  const { shape, paint } = MARKS[kind];
  return (
    <Svg aria-hidden width={16} height={16} viewBox="-44 -44 88 88" style={{ flexShrink: 0 }}>
      <Path d={`M0 0${shape}`} {...paint} />
    </Svg>
  );
}
