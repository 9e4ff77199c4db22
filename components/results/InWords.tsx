import type { ReactNode } from 'react';

import { Notice } from '@/components/shared/Notice';
import { useWords } from '@/hooks/useWords';
import type { Impact } from '@/rules/impacts';
import { insightsOf } from '@/rules/insights';
import type { ScorerType } from '@/rules/scorers';

export function InWords({
  scorer,
  impacts,
}: {
  scorer: ScorerType;
  impacts: readonly Impact[];
}): ReactNode {
  const { t } = useWords();
  return insightsOf(scorer, impacts).map(({ about, where, hits, total }) => (
    <Notice
      key={about}
      icon="lightbulb-outline"
      message={t(about === 'misses' ? `insight.misses.${where}` : `insight.landings.${where}`, {
        hits,
        total,
      })}
    />
  ));
}
