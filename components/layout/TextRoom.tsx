import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTextScale } from '@/components/ui/TextScale';

interface TextRoomProps extends ViewProps {
  /** In points, at the normal text size. */
  atLeast: number;
  share?: number;
}

/** The flexible part of a wrapping row. Its neighbours drop below before its words would break. */
export function TextRoom({ atLeast, share = 1, ...props }: TextRoomProps): ReactElement {
  return <View style={{ flex: share, minWidth: atLeast * useTextScale() }} {...props} />;
}
