import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';

import { TONES, type Tone } from './tones';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'plain', size = 20 }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={TONES[tone].color} />;
}
