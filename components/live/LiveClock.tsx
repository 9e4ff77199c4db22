import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useOpenSession } from '@/hooks/useOpenSession';
import { useWords } from '@/hooks/useWords';
import { elapsedSeconds } from '@/rules/session';

const LAST_SECONDS = 10;

/** Counts down, or up when there is no limit. */
export function LiveClock({ size }: { size: number }): ReactElement {
  const { format } = useWords();
  const elapsed = useOpenSession(elapsedSeconds) ?? 0;
  const duration = useOpenSession(({ durationSec }) => durationSec);
  const shown = duration ? duration - elapsed : elapsed;
  const closing = duration !== undefined && shown <= LAST_SECONDS;
  return (
    <View className="justify-center">
      <Text
        role="timer"
        allowFontScaling={false}
        testID="clock"
        className={`text-center font-clock ${closing ? 'text-error-700' : 'text-typography-900'}`}
        style={{ fontSize: size, lineHeight: size * 1.15 }}
      >
        {format.clock(shown)}
      </Text>
      {duration !== undefined && (
        <View className="h-1.5 overflow-hidden rounded-full bg-background-200">
          <View
            className={`h-full rounded-full ${closing ? 'bg-error-700' : 'bg-primary-600'}`}
            style={{ width: `${(100 * shown) / duration}%` }}
          />
        </View>
      )}
    </View>
  );
}
