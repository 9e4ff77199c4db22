import type { ReactElement } from 'react';

import { Strong, type Tone } from './Text';
import { variants } from './variants';

const badgeStyle = variants({
  base: 'max-w-full rounded-xl px-2.5 py-0.5 text-center',
  variants: {
    look: {
      primary: 'bg-primary-tint',
      muted: 'bg-line-subtle',
      sage: 'bg-sage-tint',
      solidSage: 'bg-sage',
      clay: 'bg-clay-tint',
      solidClay: 'bg-clay-ink',
      danger: 'bg-danger-tint',
    },
  },
});

const TONES = {
  primary: 'primary',
  muted: 'muted',
  sage: 'sage',
  solidSage: 'sage',
  clay: 'clay',
  solidClay: 'inverse',
  danger: 'danger',
} satisfies Record<string, Tone>;

interface BadgeProps {
  label: string;
  look?: keyof typeof TONES;
  testID?: string;
}

export function Badge({ label, look = 'primary', testID }: BadgeProps): ReactElement {
  return (
    <Strong size="caption" tone={TONES[look]} testID={testID} className={badgeStyle({ look })}>
      {label}
    </Strong>
  );
}
