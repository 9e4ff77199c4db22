import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Strong, type Tone } from './Text';
import { variants } from './variants';

export const buttonStyle = variants({
  base: 'min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-xl border',
  variants: {
    variant: {
      solid: 'border-primary bg-primary',
      outline: 'border-line bg-card',
      link: 'border-transparent',
      caution: 'border-line bg-card',
      danger: 'border-danger bg-danger',
      // A disabled main action often says what is missing, so it stays readable.
      disabled: 'border-line-subtle bg-line-subtle',
    },
    iconOnly: { false: 'px-2.5 py-0.5' },
  },
});

const TONES = {
  solid: 'inverse',
  outline: 'primary',
  link: 'primary',
  caution: 'danger',
  danger: 'inverse',
  disabled: 'muted',
} satisfies Record<string, Tone>;

export interface ButtonFaceProps {
  label: string;
  icon?: IconName;
  /** Shows the icon alone, and leaves the label to screen readers. */
  iconOnly?: boolean;
  variant?: keyof typeof TONES;
}

export function ButtonFace({
  label,
  icon,
  iconOnly,
  variant = 'outline',
}: ButtonFaceProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} tone={TONES[variant]} />}
      {!iconOnly && (
        <Strong size="small" tone={TONES[variant]} className="shrink text-center">
          {label}
        </Strong>
      )}
    </>
  );
}
