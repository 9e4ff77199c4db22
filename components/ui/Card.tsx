import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD = 'rounded-xl border border-outline-100 bg-background-0 shadow-card';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`${CARD} px-4 py-3 ${className}`} {...props} />;
}
