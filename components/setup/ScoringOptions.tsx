import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { Choice } from '@/components/shared/Choice';
import { PlusMinus } from '@/components/shared/PlusMinus';
import { LayerChips } from '@/components/table/LayerChips';
import { Switch } from '@/components/ui/Switch';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { LAYERS, type ScorerType } from '@/rules/scorers';
import {
  DEFAULT_DURATION_SEC,
  DURATION_RANGE,
  MIN_LAYERS,
  modesOf,
  withMode,
  type Setup,
} from '@/rules/setup';

interface ScoringOptionsProps {
  scorer: ScorerType;
  setup: Setup;
  onChange: (setup: Setup) => void;
}

export function ScoringOptions({ scorer, setup, onChange }: ScoringOptionsProps): ReactElement {
  const { t, format } = useWords();
  return (
    <Section title={t('setup.scoring')}>
      <Choice
        label={t('setup.scoring')}
        options={modesOf(scorer)}
        chosen={setup.mode}
        nameOf={(mode) => t(`mode.${mode}`)}
        onChoose={(mode) => onChange(withMode(setup, mode))}
      />
      {setup.mode === 'ratio' && (
        <Switch
          label={t('setup.noLimit')}
          on={setup.durationSec === undefined}
          onChange={(on) =>
            onChange({ ...setup, durationSec: on ? undefined : DEFAULT_DURATION_SEC })
          }
          testID="no-limit"
        />
      )}
      {setup.durationSec !== undefined && (
        <PlusMinus
          label={t('setup.duration')}
          value={setup.durationSec}
          range={DURATION_RANGE}
          show={format.clock}
          onChange={(durationSec) => onChange({ ...setup, durationSec })}
          testID="duration"
        />
      )}
      {scorer === 'exchanges' && (
        <>
          <Hint>{t('setup.layersHint')}</Hint>
          <LayerChips
            offered={LAYERS}
            chosen={setup.layers}
            atLeast={MIN_LAYERS}
            onChange={(layers) => onChange({ ...setup, layers })}
          />
        </>
      )}
    </Section>
  );
}
