import type { ReactElement } from 'react';

import { Notice } from '@/components/shared/Notice';
import { useWords } from '@/hooks/useWords';
import { differences, type Aspect } from '@/rules/comparison';
import type { Session } from '@/rules/session';

export function Comparability({
  earlier,
  later,
}: {
  earlier: Session;
  later: Session;
}): ReactElement {
  const { t, format, say } = useWords();
  const describe: Record<Aspect, (session: Session) => string> = {
    mode: ({ mode }) => t(`mode.${mode}`),
    duration: say.duration,
    timePlayed: ({ elapsedSec }) => format.clock(elapsedSec),
    zones: ({ configSnapshot }) => say.zones(configSnapshot),
    bonuses: ({ configSnapshot }) => say.bonuses(configSnapshot),
    coefficients: ({ configSnapshot }) => say.coefficients(configSnapshot),
    layers: ({ layers }) => say.layers(layers),
  };
  const lines = differences(earlier, later).map((aspect) =>
    t('compare.difference', {
      aspect: t(`compare.aspect.${aspect}`),
      a: describe[aspect](earlier),
      b: describe[aspect](later),
    }),
  );

  if (lines.length === 0) return <Notice icon="check" message={t('compare.fair')} />;
  return <Notice tone="warning" message={[t('compare.unfair'), ...lines].join('\n')} />;
}
