import type { ReactElement, ReactNode } from 'react';

import { cardStyle } from './Card';
import { Checkable, type CheckableProps } from './Checkable';
import { Strong } from './Text';

interface ChipProps extends Omit<CheckableProps, 'role'> {
  label: string;
  leading?: ReactNode;
}

/** One of a few things that can each be on or off. */
export function Chip({ label, leading, ...props }: ChipProps): ReactElement {
  const className =
    'min-h-12 max-w-full grow flex-row items-center justify-center gap-1 px-1.5 active:opacity-60';
  return (
    <Checkable
      role="checkbox"
      className={cardStyle({ chosen: props.checked, className })}
      {...props}
    >
      {leading}
      <Strong
        size="small"
        tone={props.checked ? 'primary' : 'muted'}
        className={props.checked ? 'shrink' : 'shrink line-through'}
      >
        {label}
      </Strong>
    </Checkable>
  );
}
