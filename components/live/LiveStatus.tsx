import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useWords } from '@/hooks/useWords';
import { awaitsVerdict } from '@/rules/recording';

function LatestBall({ asking }: { asking?: boolean }): string {
  const { t } = useWords();
  const balls = useOpenSession(({ impacts }) => impacts) ?? [];
  const latest = balls.at(-1);
  if (!latest) return t('count.balls', { count: 0 });
  const name = t(asking ? 'live.wonOrLost' : `kind.${latest.kind}.name`);
  return t('live.latestBall', { number: balls.length, name });
}

/** Names the latest ball. Always one line, so that the table never moves under a finger. */
export function LiveStatus(): ReactElement {
  const asking = useOpenSession(awaitsVerdict);
  return (
    <Text
      variant={asking ? 'label' : 'small'}
      tone={asking ? 'primary' : 'muted'}
      numberOfLines={1}
      aria-live="polite"
      testID="ball-count"
    >
      <LatestBall asking={asking} />
    </Text>
  );
}
