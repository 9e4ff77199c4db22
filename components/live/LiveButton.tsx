import type { ReactElement } from 'react';

import { FingerButton, type FingerButtonProps } from '@/components/touch/FingerButton';
import { ButtonFace, buttonStyle, type ButtonFaceProps } from '@/components/ui/ButtonFace';

export type LiveButtonProps = ButtonFaceProps & FingerButtonProps;

export function LiveButton({
  label,
  icon,
  iconOnly = false,
  variant = 'outline',
  className,
  ...button
}: LiveButtonProps): ReactElement {
  const look = { variant: button.effect ? variant : 'disabled', iconOnly } as const;
  return (
    <FingerButton aria-label={label} className={buttonStyle({ ...look, className })} {...button}>
      <ButtonFace {...look} label={label} icon={icon} />
    </FingerButton>
  );
}
