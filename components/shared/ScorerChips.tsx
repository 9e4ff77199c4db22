import type { ReactElement } from 'react';

import { ChipChoice } from '@/components/shared/ChipChoice';
import type { ChoiceProps } from '@/components/shared/Choice';
import { useWords } from '@/hooks/useWords';
import type { ScorerType } from '@/rules/scorers';

/** No scorer stands for all of them. */
export function ScorerChips<Option extends ScorerType | undefined>(
  choice: Omit<ChoiceProps<Option>, 'label' | 'nameOf'>,
): ReactElement {
  const { t } = useWords();
  const nameOf = (scorer: ScorerType | undefined): string =>
    t(scorer ? `scorer.${scorer}.short` : 'history.allScorers');
  return <ChipChoice<Option> {...choice} fill label={t('history.scorer')} nameOf={nameOf} />;
}
