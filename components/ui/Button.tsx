import { createButton } from '@gluestack-ui/core/button/creator';
import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

const BaseButton = createButton({
  Root: Pressable,
  Text,
  Group: View,
  Spinner: ActivityIndicator,
  Icon,
});

const VARIANTS = {
  solid: { box: 'border-primary-600 bg-primary-600 active:bg-primary-700', tone: 'inverse' },
  outline: { box: 'border-outline-300 bg-background-0 active:bg-background-100', tone: 'plain' },
  link: { box: 'border-transparent active:bg-primary-50', tone: 'primary' },
  caution: { box: 'border-outline-300 bg-background-0 active:bg-error-50', tone: 'error' },
  danger: { box: 'border-error-700 bg-error-700 active:bg-error-800', tone: 'inverse' },
} satisfies Record<string, { box: string; tone: Tone }>;

// A disabled main action often says what is missing, so it stays readable.
const UNAVAILABLE = {
  box: 'border-background-100 bg-background-100 active:bg-background-100',
  tone: 'muted',
} as const;

export interface ButtonProps extends Omit<
  ComponentProps<typeof BaseButton>,
  'children' | 'disabled'
> {
  label: string;
  icon?: IconName;
  /** Shows the icon alone, and leaves the label to screen readers. */
  iconOnly?: boolean;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function Button({
  label,
  icon,
  iconOnly,
  variant = 'outline',
  disabled,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const filled = VARIANTS[variant].tone === 'inverse';
  const { box, tone } = disabled && filled ? UNAVAILABLE : VARIANTS[variant];
  const size = iconOnly ? 'h-12 w-12' : 'min-h-12 min-w-12 max-w-full px-2.5 py-1';
  const faded = disabled && !filled ? 'opacity-40' : '';
  return (
    <BaseButton
      isDisabled={disabled}
      aria-label={iconOnly ? label : undefined}
      className={`flex-row items-center justify-center gap-1.5 rounded-lg border ${size} ${box} ${faded} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={iconOnly ? 24 : 20} />}
      {!iconOnly && (
        <Text variant="strong" tone={tone} className="shrink text-center">
          {label}
        </Text>
      )}
    </BaseButton>
  );
}
