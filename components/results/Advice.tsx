import type { ReactNode } from 'react';

import { Notice } from '@/components/shared/Notice';
import { useWords } from '@/hooks/useWords';
import { insightsOf } from '@/rules/insights';
import type { ScorerType } from '@/rules/scorers';
import type { Session } from '@/rules/session';

interface AdviceProps {
  scorer: ScorerType;
  sessions: readonly Session[];
}

/** A sentence for each clear habit. */
export function Advice({ scorer, sessions }: AdviceProps): ReactNode {
  const { t } = useWords();
  const sentences = insightsOf(scorer, sessions).map(({ about, where, ...counts }) =>
    t(about === 'misses' ? `insight.misses.${where}` : `insight.landings.${where}`, counts),
  );
  return (
    sentences.length > 0 && (
      <Notice icon="lightbulb-outline" message={sentences.join('\n')} testID="advice" />
    )
  );
}
