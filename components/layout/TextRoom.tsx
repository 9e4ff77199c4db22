import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTextScale } from '@/components/ui/TextScale';

interface TextRoomProps extends ViewProps {
  /** In points, at the normal text size. */
  atLeast: number;
}

/** The flexible part of a wrapping row. Its neighbours drop below before its words would break. */
export function TextRoom({ atLeast, ...props }: TextRoomProps): ReactElement {
  const flexBasis = atLeast * useTextScale();
  return <View style={{ flexBasis, flexGrow: 1, flexShrink: 1 }} {...props} />;
}
