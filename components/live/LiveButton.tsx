import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';

import { useLivePress } from './useLivePress';

export function LiveButton({
  onPress,
  disabled,
  className,
  ...button
}: ButtonProps & { onPress: () => void }): ReactElement {
  const { ref, ...press } = useLivePress(onPress, disabled);
  return (
    <View ref={ref} className={className}>
      <Button className="grow" {...button} {...press} />
    </View>
  );
}
