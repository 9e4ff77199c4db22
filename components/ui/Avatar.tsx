import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { sum } from '@/rules/numbers';

import { variants } from './variants';

const COLORS = ['primary', 'clay', 'ink', 'muted'] as const;

const discStyle = variants({
  base: 'items-center justify-center rounded-full',
  variants: {
    color: { primary: 'bg-primary', clay: 'bg-clay-ink', ink: 'bg-ink', muted: 'bg-muted' },
    large: { false: 'h-9 w-9', true: 'h-12 w-12' },
  },
});

const initialsStyle = variants({
  base: 'font-strong text-card',
  variants: { large: { false: 'text-caption', true: 'text-body' } },
});

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(' ').flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

const colorOf = (name: string): AvatarProps['color'] =>
  COLORS[sum([...name].map((letter) => letter.charCodeAt(0))) % COLORS.length];

interface AvatarProps {
  name: string;
  /** By default, one that the name always gets. */
  color?: (typeof COLORS)[number];
  large?: boolean;
}

export function Avatar({ name, color = colorOf(name), large = false }: AvatarProps): ReactElement {
  return (
    <View aria-hidden className={discStyle({ color, large })}>
      <Text allowFontScaling={false} className={initialsStyle({ large })}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
