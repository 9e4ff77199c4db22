import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CARD } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';

interface CardRowProps {
  title: string;
  subtitle?: string;
  /** What sets this row apart from its neighbours. */
  flag?: string;
  trailing?: ReactNode;
  /** Buttons of their own, beside the part that `onPress` covers. */
  buttons?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

const BODY = 'min-h-14 flex-1 flex-row items-center gap-2 rounded-xl py-2.5 pl-4 pr-3';

export function CardRow({
  title,
  subtitle,
  flag,
  trailing,
  buttons,
  onPress,
  testID,
}: CardRowProps): ReactElement {
  const content = (
    <>
      <View className="flex-1">
        <Text variant="strong" className="text-left">
          {title}
        </Text>
        {!!subtitle && <Hint className="text-left">{subtitle}</Hint>}
        {!!flag && <Hint tone="warning">{flag}</Hint>}
      </View>
      {trailing}
    </>
  );
  return (
    <View className={`${CARD} flex-row items-center`}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          testID={testID}
          className={`${BODY} active:bg-background-100`}
        >
          {content}
        </Pressable>
      ) : (
        <View testID={testID} className={BODY}>
          {content}
        </View>
      )}
      {buttons}
    </View>
  );
}
