import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Pick<PressableProps, 'onPress' | 'className' | 'testID'> {
  icon: IconName;
  label: string;
}

/** A bare icon. Lighter than Button, since a scrolling list makes dozens a second. */
export function IconButton({
  icon,
  label,
  className = '',
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-xl active:bg-primary-tint ${className}`}
      {...props}
    >
      <Icon name={icon} tone="primary" size={24} />
    </Pressable>
  );
}
