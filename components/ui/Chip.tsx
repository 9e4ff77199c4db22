import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Checkable, type CheckableProps } from './Checkable';
import { Text } from './Text';

interface ChipProps extends CheckableProps {
  label: string;
  leading?: ReactNode;
}

/** A small pill inside a full-size touch target. */
export function Chip({ label, leading, ...props }: ChipProps): ReactElement {
  const ground = props.checked
    ? 'border-primary-600 bg-primary-100'
    : 'border-transparent bg-background-100';
  return (
    <Checkable className="min-h-12 min-w-12 max-w-full justify-center active:opacity-70" {...props}>
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-3xl border px-2.5 py-1.5 ${ground}`}
      >
        {leading}
        <Text variant="label" tone={props.checked ? 'primary' : 'muted'} className="shrink">
          {label}
        </Text>
      </View>
    </Checkable>
  );
}
