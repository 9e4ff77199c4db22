import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { Notice } from '@/components/shared/Notice';
import { RowGroup } from '@/components/shared/RowGroup';
import { StepperRow } from '@/components/shared/StepperRow';
import { LayerChips } from '@/components/table/LayerChips';
import { Segments } from '@/components/ui/Segments';
import { useWords } from '@/hooks/useWords';
import { NO_VALUE } from '@/i18n/formats';
import type { Drill } from '@/rules/classes';
import { hasLayers, LAYERS, SCORERS } from '@/rules/scorers';
import {
  DURATION_RANGE,
  LIMIT_KINDS,
  limitOf,
  MIN_LAYERS,
  modesOf,
  SERIES_RANGE,
  withSeriesOf,
  type Setup,
} from '@/rules/setup';
import { sizeOf } from '@/rules/zones';

import { ZoneRow } from './ZoneRow';

interface SetupEditorProps {
  setup: Setup;
  onChange: (setup: Setup) => void;
}

function SeriesRows({ setup, onChange }: SetupEditorProps): ReactElement {
  const { t } = useWords();
  return (
    <>
      <StepperRow
        title={t('figure.balls')}
        value={setup.balls}
        range={SERIES_RANGE}
        show={String}
        onChange={(balls) => onChange(withSeriesOf(setup, balls))}
        testID="series"
      />
      <StepperRow
        title={t('setup.goal')}
        subtitle={
          setup.goal
            ? t('figure.outOf', { hits: setup.goal, total: setup.balls })
            : t('setup.optional')
        }
        value={setup.goal ?? 0}
        range={{ min: 0, max: setup.balls, step: 1 }}
        show={(goal) => (goal ? String(goal) : NO_VALUE)}
        onChange={(goal) => onChange({ ...setup, goal: goal || undefined })}
        testID="goal"
      />
    </>
  );
}

interface DrillSettingsProps extends Pick<SetupEditorProps, 'onChange'> {
  className: string;
  drill: Drill;
  playerCount: number;
  onEditZones: () => void;
}

/** How the class plays this scorer: the mode, the length, the layers and the zones. */
export function DrillSettings({
  className,
  drill: { setup, zones },
  playerCount,
  onChange,
  onEditZones,
}: DrillSettingsProps): ReactElement {
  const { t, format } = useWords();
  const scorer = zones.scorerType;
  const limit = limitOf(setup, playerCount).kind;
  const isRatio = setup.mode === 'ratio';
  const cannotMiss = isRatio && !sizeOf(zones) && !SCORERS[scorer].missesInRatio;

  return (
    <Section title={className ? t('setup.settingsOf', { name: className }) : t('tab.Settings')}>
      <Segments
        label={t('setup.scoring')}
        options={modesOf(scorer)}
        chosen={setup.mode}
        nameOf={(mode) => t(`mode.${mode}`)}
        testIdOf={(mode) => `mode-${mode}`}
        onChoose={(mode) => onChange({ ...setup, mode })}
      />
      {isRatio && (
        <Segments
          label={t('setup.length')}
          options={LIMIT_KINDS.filter((kind) => kind !== 'balls' || playerCount === 1)}
          chosen={limit}
          nameOf={(kind) => t(`setup.limit.${kind}`)}
          testIdOf={(kind) => `ends-${kind}`}
          onChoose={(ratioLimit) => onChange({ ...setup, ratioLimit })}
        />
      )}
      <RowGroup>
        {limit === 'time' && (
          <StepperRow
            title={t('setup.duration')}
            value={setup.durationSec}
            range={DURATION_RANGE}
            show={format.clock}
            onChange={(durationSec) => onChange({ ...setup, durationSec })}
            testID="duration"
          />
        )}
        {limit === 'balls' && <SeriesRows setup={setup} onChange={onChange} />}
        <ZoneRow config={zones} layers={setup.layers} onPress={onEditZones} />
      </RowGroup>
      {hasLayers(scorer) && (
        <LayerChips
          offered={LAYERS}
          chosen={setup.layers}
          atLeast={MIN_LAYERS}
          onChange={(layers) => onChange({ ...setup, layers })}
        />
      )}
      {cannotMiss && <Notice tone="clay" message={t('setup.alwaysOnTarget')} />}
    </Section>
  );
}
