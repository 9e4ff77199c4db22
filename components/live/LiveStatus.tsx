import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useWords } from '@/hooks/useWords';
import { awaitsVerdict } from '@/rules/recording';

/** Names the latest ball. Always one line, so that the table never moves under a finger. */
export function LiveStatus(): ReactElement {
  const { t } = useWords();
  const number = useOpenSession(({ impacts }) => impacts.length);
  const kind = useOpenSession(({ impacts }) => impacts.at(-1)?.kind);
  const asking = useOpenSession(awaitsVerdict);
  const name = kind && (asking ? t('live.wonOrLost') : t(`kind.${kind}.name`));
  return (
    <Text
      variant={asking ? 'label' : 'small'}
      tone={asking ? 'primary' : 'muted'}
      numberOfLines={1}
      aria-live="polite"
      testID="ball-count"
    >
      {name ? t('live.latestBall', { number, name }) : t('count.balls', { count: 0 })}
    </Text>
  );
}
