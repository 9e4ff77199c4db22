import { useState, type ReactElement } from 'react';

import { FormDialog } from '@/components/shared/FormDialog';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';
import {
  asThresholds,
  LEVELS,
  MIN_BALLS_FOR_LEVEL,
  readThreshold,
  thresholdFault,
  type Thresholds,
} from '@/rules/mastery';
import type { ScorerType } from '@/rules/scorers';

export function ThresholdsForm({
  scorer,
  onClose,
}: {
  scorer: ScorerType;
  onClose: () => void;
}): ReactElement {
  const { t, format } = useWords();
  const [{ [scorer]: current, ...otherScorers }, setAll] = useSetting('thresholds');
  const [typed, setTyped] = useState(current?.map(format.number) ?? ['', '', '']);
  const [submitted, setSubmitted] = useState(false);
  const values = typed.map(readThreshold);

  function store(thresholds?: Thresholds): void {
    setAll(thresholds ? { ...otherScorers, [scorer]: thresholds } : otherScorers);
    onClose();
  }

  function submit(): void {
    const thresholds = asThresholds(values);
    if (thresholds) store(thresholds);
    else setSubmitted(true);
  }

  return (
    <FormDialog
      title={`${t('mastery.title')} · ${t(`scorer.${scorer}.name`)}`}
      onCancel={onClose}
      action={{ label: t('action.save'), onPress: submit, testID: 'thresholds-save' }}
    >
      <Hint>{t('mastery.explanation', { min: MIN_BALLS_FOR_LEVEL })}</Hint>
      {LEVELS.slice(1).map((level, index) => {
        const fault = submitted ? thresholdFault(values, index) : undefined;
        return (
          <TextField
            key={level}
            inputMode="decimal"
            label={t('mastery.from', { level: t(`mastery.level.${level}`) })}
            value={typed[index]}
            error={fault && t(`mastery.fault.${fault}`)}
            onChangeText={(text) =>
              setTyped(typed.map((old, place) => (place === index ? text : old)))
            }
            testID={`threshold-${level}`}
          />
        );
      })}
      {current && <Button variant="caution" label={t('mastery.remove')} onPress={() => store()} />}
    </FormDialog>
  );
}
