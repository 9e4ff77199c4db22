import { useState, type ReactElement } from 'react';

import { FormDialog } from '@/components/shared/FormDialog';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDrillsOf } from '@/hooks/useClasses';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import {
  asThresholds,
  LEVELS,
  MIN_BALLS_FOR_LEVEL,
  readThreshold,
  thresholdFault,
  type Thresholds,
} from '@/rules/levels';
import { SCORERS, type ScorerType } from '@/rules/scorers';

interface ThresholdsFormProps {
  className: string;
  scorer: ScorerType;
  onClose: () => void;
}

export function ThresholdsForm({ className, scorer, onClose }: ThresholdsFormProps): ReactElement {
  const { t, format } = useWords();
  const { classes } = useServices();
  const current = useDrillsOf(className)(scorer).thresholds;
  const [typed, setTyped] = useState(current?.map(format.number) ?? ['', '', '']);
  const [submitted, setSubmitted] = useState(false);
  const values = typed.map(readThreshold);

  function store(thresholds: Thresholds | null): void {
    classes.saveThresholds(className, scorer, thresholds);
    onClose();
  }

  function submit(): void {
    const thresholds = asThresholds(values);
    if (thresholds) store(thresholds);
    else setSubmitted(true);
  }

  return (
    <FormDialog
      title={joinDetails(t('levels.title'), t(`scorer.${scorer}.name`))}
      onCancel={onClose}
      action={{ label: t('action.save'), onPress: submit, testID: 'thresholds-save' }}
    >
      <Hint>{`${t(`marks.meaning.${SCORERS[scorer].hit}`)} ${t('levels.explanation', { min: MIN_BALLS_FOR_LEVEL })}`}</Hint>
      {LEVELS.slice(1).map((level, index) => {
        const fault = submitted ? thresholdFault(values, index) : undefined;
        return (
          <TextField
            key={level}
            inputMode="decimal"
            label={t('levels.from', { level: t(`levels.name.${level}`) })}
            value={typed[index]}
            error={fault && t(`levels.fault.${fault}`)}
            onChangeText={(text) =>
              setTyped(typed.map((old, place) => (place === index ? text : old)))
            }
            testID={`threshold-${level}`}
          />
        );
      })}
      {current && (
        <Button variant="caution" label={t('levels.remove')} onPress={() => store(null)} />
      )}
    </FormDialog>
  );
}
