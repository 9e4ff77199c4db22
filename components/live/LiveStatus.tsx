import type { ReactElement } from 'react';

import { useOpenSession } from '@/hooks/useOpenSession';
import { useWords } from '@/hooks/useWords';
import { awaitsVerdict } from '@/rules/recording';

import { Readout } from './Readout';

function LatestBall({ name }: { name: string }): string {
  const { t } = useWords();
  const number = useOpenSession(({ impacts }) => impacts.length);
  return t('live.latestBall', { number, name });
}

/** Names the latest ball. Always one line, so that the table never moves under a finger. */
export function LiveStatus(): ReactElement {
  const { t } = useWords();
  const asking = useOpenSession(awaitsVerdict);
  const kind = useOpenSession(({ impacts }) => impacts.at(-1)?.kind);
  return (
    <Readout
      variant={asking ? 'label' : 'small'}
      tone={asking ? 'primary' : 'muted'}
      aria-live="polite"
      testID="ball-count"
    >
      {kind ? (
        <LatestBall name={t(asking ? 'live.wonOrLost' : `kind.${kind}.name`)} />
      ) : (
        t('count.balls', { count: 0 })
      )}
    </Readout>
  );
}
