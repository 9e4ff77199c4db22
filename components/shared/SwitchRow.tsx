import type { ReactElement } from 'react';
import { View } from 'react-native';

import { variants } from '@/components/ui/variants';

import { CheckableRow } from './Row';

const trackStyle = variants({
  base: 'w-12 rounded-full p-1',
  variants: { on: { true: 'items-end bg-primary', false: 'items-start bg-muted' } },
});

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  on: boolean;
  onChange: (on: boolean) => void;
  testID: string;
}

/** The whole row is the switch: a bare one is too small for a thumb. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps): ReactElement {
  const track = (
    <View className={trackStyle({ on })}>
      <View className="h-5 w-5 rounded-full bg-card" />
    </View>
  );
  return (
    <CheckableRow
      {...row}
      role="switch"
      checked={on}
      onPress={() => onChange(!on)}
      trailing={track}
    />
  );
}
