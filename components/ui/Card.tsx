import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { variants } from './variants';

export const cardStyle = variants({
  base: 'rounded-xl border',
  variants: {
    chosen: { false: 'border-line-subtle bg-card', true: 'border-primary bg-primary-tint' },
  },
  defaultVariants: { chosen: false },
});

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={cardStyle({ className: `p-3 ${className}` })} {...props} />;
}
