import { createButton } from '@gluestack-ui/core/button/creator';
import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors } from '@/constants/colors';

import { ButtonFace, buttonStyle, type ButtonFaceProps } from './ButtonFace';
import { Icon } from './Icon';
import { Text } from './Text';

const BaseButton = createButton({
  Root: Pressable,
  Text,
  Group: View,
  Spinner: ActivityIndicator,
  Icon,
});

export interface ButtonProps
  extends ButtonFaceProps, Omit<ComponentProps<typeof BaseButton>, 'children' | 'disabled'> {
  disabled?: boolean;
  /** Its action is under way. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  iconOnly = false,
  variant = 'outline',
  disabled,
  busy,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const look = { variant: disabled || busy ? 'disabled' : variant, iconOnly } as const;
  return (
    <BaseButton
      isDisabled={disabled || busy}
      aria-label={iconOnly ? label : undefined}
      className={buttonStyle({ ...look, className: `active:opacity-60 ${className}` })}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors.muted} />}
      <ButtonFace {...look} label={label} icon={icon} />
    </BaseButton>
  );
}
