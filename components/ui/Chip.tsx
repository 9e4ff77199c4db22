import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Checkable, type CheckableProps } from './Checkable';
import { Text } from './Text';

interface ChipProps extends CheckableProps {
  label: string;
  leading?: ReactNode;
  /** Takes its share of the row, so that it needs less padding of its own. */
  fill?: boolean;
}

/** A small pill inside a full-size touch target. */
export function Chip({ label, leading, fill, ...props }: ChipProps): ReactElement {
  const ground = props.checked
    ? 'border-primary-600 bg-primary-100'
    : 'border-transparent bg-background-100';
  return (
    <Checkable
      className={`min-h-12 min-w-12 max-w-full justify-center active:opacity-70 ${fill ? 'grow' : ''}`}
      {...props}
    >
      <View
        className={`flex-row items-center justify-center gap-1 rounded-3xl border py-1.5 ${fill ? 'px-1' : 'px-3'} ${ground}`}
      >
        {leading}
        <Text variant="label" tone={props.checked ? 'primary' : 'muted'} className="shrink">
          {label}
        </Text>
      </View>
    </Checkable>
  );
}
