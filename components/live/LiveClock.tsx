import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type TextSize } from '@/components/ui/Text';
import { useBout } from '@/hooks/useBout';
import { useWords } from '@/hooks/useWords';
import { elapsedSeconds, type Bout } from '@/rules/bout';

const LAST_SECONDS = 10;

const secondsLeft = (bout: Bout): number | undefined =>
  bout.limit.kind === 'time' ? bout.limit.durationSec - elapsedSeconds(bout) : undefined;

/** Counts down, or up when time is not the limit. */
export function LiveClock({ size }: { size: TextSize }): ReactElement {
  const { format } = useWords();
  const elapsed = useBout(elapsedSeconds) ?? 0;
  const left = useBout(secondsLeft);
  const closing = left !== undefined && left <= LAST_SECONDS;
  return (
    <Text role="timer" font="clock" size={size} tone={closing ? 'danger' : 'ink'} testID="clock">
      {format.clock(left ?? elapsed)}
    </Text>
  );
}

function shareLeft(bout: Bout): number | undefined {
  const { limit, balls } = bout;
  if (limit.kind === 'never') return undefined;
  return (
    1 -
    (limit.kind === 'time' ? elapsedSeconds(bout) / limit.durationSec : balls.length / limit.balls)
  );
}

/** How much of the time, or of the series, is left. */
export function LimitBar(): ReactNode {
  const left = useBout(shareLeft);
  return (
    left !== undefined && (
      <View className="h-1.5 self-stretch overflow-hidden rounded-full bg-line-subtle">
        <View className="h-full rounded-full bg-primary" style={{ width: `${100 * left}%` }} />
      </View>
    )
  );
}
