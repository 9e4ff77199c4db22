import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';

import { colors } from '@/constants/colors';

import type { Tone } from './Text';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

const COLORS: Record<Tone, string> = {
  plain: colors.typography[900],
  muted: colors.typography[700],
  primary: colors.primary[700],
  error: colors.error[700],
  warning: colors.warning[800],
  inverse: colors.typography[0],
};

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'plain', size = 20 }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={COLORS[tone]} />;
}
