import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';

import { colors } from '@/constants/colors';

import type { Tone } from './Text';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

const COLORS: Record<Tone, string> = {
  ink: colors.ink,
  muted: colors.muted,
  primary: colors.primary.DEFAULT,
  sage: colors.sage.ink,
  clay: colors.clay.ink,
  danger: colors.danger.DEFAULT,
  inverse: colors.card,
};

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'muted', size = 22 }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={COLORS[tone]} />;
}
