import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { Picker } from '@/components/shared/Picker';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { MarkColumn } from '@/rules/marks';
import type { ScorerType } from '@/rules/scorers';

interface TargetPickersProps {
  columns: readonly MarkColumn[];
  onChoose: (scorer: ScorerType, target: string) => void;
}

/** For each scorer that the class has played on several zone sizes, the one that is marked. */
export function TargetPickers({ columns, onChoose }: TargetPickersProps): ReactNode {
  const { t, say } = useWords();
  const withAChoice = columns.filter(({ targets }) => targets.size > 1);
  return (
    withAChoice.length > 0 && (
      <Section title={t('marks.target')}>
        {withAChoice.map(({ scorer, targets, target }) => (
          <Picker
            key={scorer}
            subject="target"
            title={t('marks.target')}
            options={[...targets.keys()].sort()}
            chosen={target}
            nameOf={(key) => {
              const scoring = targets.get(key);
              return joinDetails(t(`scorer.${scorer}.name`), scoring && say.target(scoring));
            }}
            onChoose={(key) => onChoose(scorer, key)}
          />
        ))}
      </Section>
    )
  );
}
