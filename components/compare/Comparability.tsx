import type { ReactElement } from 'react';

import { Notice } from '@/components/shared/Notice';
import { useWords } from '@/hooks/useWords';
import { differences, type Aspect } from '@/rules/comparison';
import type { Session } from '@/rules/session';

export interface ComparedSessions {
  earlier: Session;
  later: Session;
}

export function Comparability({ earlier, later }: ComparedSessions): ReactElement {
  const { t, format, say } = useWords();
  const describe: Record<Aspect, (session: Session) => string> = {
    mode: ({ mode }) => t(`mode.${mode}`),
    length: ({ limit }) => say.length(limit),
    timePlayed: ({ elapsedSec }) => format.clock(elapsedSec),
    zones: ({ configSnapshot }) => say.zones(configSnapshot),
    bonuses: ({ configSnapshot }) => say.bonuses(configSnapshot),
    coefficients: say.coefficients,
    layers: ({ layers }) => say.layers(layers),
  };
  const lines = differences(earlier, later).map((aspect) =>
    t('compare.difference', {
      aspect: t(`compare.aspect.${aspect}`),
      earlier: describe[aspect](earlier),
      later: describe[aspect](later),
    }),
  );
  if (lines.length === 0) return <Notice tone="sage" message={t('compare.fair')} />;
  return <Notice tone="clay" message={[t('compare.unfair'), ...lines].join('\n')} />;
}
