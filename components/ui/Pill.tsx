import type { ReactElement } from 'react';

import { Text } from './Text';

const GROUNDS = {
  primary: 'bg-primary-100',
  muted: 'bg-background-100',
  warning: 'bg-warning-200',
  error: 'bg-error-50',
  inverse: 'bg-primary-700',
};

export type PillTone = keyof typeof GROUNDS;

export function Pill({
  label,
  tone = 'primary',
}: {
  label: string;
  tone?: PillTone;
}): ReactElement {
  return (
    <Text
      variant="label"
      tone={tone}
      className={`max-w-full shrink-0 rounded-2xl px-2.5 py-1 ${GROUNDS[tone]}`}
    >
      {label}
    </Text>
  );
}
