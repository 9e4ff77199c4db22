import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { TextRoom } from '@/components/layout/TextRoom';
import { Checkable, type CheckableProps } from '@/components/ui/Checkable';
import { Hint, Strong, type Tone } from '@/components/ui/Text';
import { longestWordWidth } from '@/components/ui/text-width';

const ROW = 'min-h-14 flex-row items-center gap-3 bg-card px-3 py-1.5';
const PRESSABLE_ROW = `${ROW} active:bg-primary-tint web:-outline-offset-2`;
const MIN_TEXT_WIDTH = 96;

interface RowContentProps {
  title: string;
  tone?: Tone;
  subtitle?: string;
  /** What sets this row apart from its neighbours. */
  flag?: string;
  leading?: ReactNode;
  /** Drops below the title when the two do not fit side by side. */
  trailing?: ReactNode;
}

function RowContent({
  title,
  tone,
  subtitle,
  flag,
  leading,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <TextRoom atLeast={Math.max(MIN_TEXT_WIDTH, longestWordWidth(title, 'small'))}>
          <Strong size="small" tone={tone} className="text-left">
            {title}
          </Strong>
          {!!subtitle && (
            <Hint size="caption" className="text-left">
              {subtitle}
            </Hint>
          )}
          {!!flag && (
            <Hint size="caption" tone="clay">
              {flag}
            </Hint>
          )}
        </TextRoom>
        {trailing}
      </View>
    </>
  );
}

export interface RowProps extends RowContentProps {
  onPress?: () => void;
  /** A button of its own, beside the part that `onPress` covers. */
  aside?: ReactNode;
  testID?: string;
}

function WithAside({
  aside,
  children,
}: {
  aside: ReactNode;
  children: ReactElement;
}): ReactElement {
  if (!aside) return children;
  return (
    <View className="flex-row items-center bg-card">
      <View className="flex-1">{children}</View>
      {aside}
    </View>
  );
}

export function Row({ onPress, aside, testID, ...content }: RowProps): ReactElement {
  return (
    <WithAside aside={aside}>
      {onPress ? (
        <Pressable role="button" onPress={onPress} testID={testID} className={PRESSABLE_ROW}>
          <RowContent {...content} />
        </Pressable>
      ) : (
        <View testID={testID} className={ROW}>
          <RowContent {...content} />
        </View>
      )}
    </WithAside>
  );
}

type CheckableRowProps = RowProps &
  Pick<CheckableProps, 'role' | 'checked' | 'disabled' | 'onPress'>;

/** A row that is itself a radio button, a tick box or a switch. */
export function CheckableRow({
  role,
  checked,
  disabled,
  onPress,
  aside,
  testID,
  ...content
}: CheckableRowProps): ReactElement {
  return (
    <WithAside aside={aside}>
      <Checkable {...{ role, checked, disabled, onPress, testID }} className={PRESSABLE_ROW}>
        <RowContent {...content} />
      </Checkable>
    </WithAside>
  );
}
