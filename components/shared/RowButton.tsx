import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';

interface RowButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Lighter than Button, since a scrolling list makes dozens a second. */
export function RowButton({ icon, label, onPress }: RowButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-lg active:bg-background-100"
    >
      <Icon name={icon} size={24} />
    </Pressable>
  );
}
