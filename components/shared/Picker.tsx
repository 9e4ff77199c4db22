import { useState, type ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';

import { OptionSheet, type OptionsProps } from './OptionSheet';

/** Shows a choice, and opens a sheet to change it. */
export function PickerButton({ className = '', ...button }: ButtonProps): ReactElement {
  return (
    <Button icon="expand-more" className={`shrink flex-row-reverse ${className}`} {...button} />
  );
}

interface PickerProps<Option>
  extends OptionsProps<Option>, Pick<ButtonProps, 'variant' | 'className'> {
  chosen: Option;
}

/** A longer choice, as one button. */
export function Picker<Option>({
  variant,
  className,
  ...choice
}: PickerProps<Option>): ReactElement {
  const [open, setOpen] = useState(false);
  const label = choice.nameOf(choice.chosen);
  return (
    <>
      <PickerButton
        variant={variant}
        label={label}
        aria-label={`${choice.title}, ${label}`}
        onPress={() => setOpen(true)}
        testID={`${choice.subject}-choice`}
        className={className}
      />
      {open && <OptionSheet<Option> {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
