import { memo, type ReactElement } from 'react';

import { StepperRow } from '@/components/shared/StepperRow';
import { useWords } from '@/hooks/useWords';
import type { Layer, ZoneId } from '@/rules/scorers';
import {
  BONUS_RANGE,
  bonusOf,
  COEFFICIENT_FIELDS,
  COEFFICIENT_RANGE,
  type ZoneConfig,
} from '@/rules/zones';

import type { ZoneEditorProps } from './ZoneCanvas';

// These rows take only what they show, so that dragging a zone's line does not draw them again.

type RowProps = Pick<ZoneEditorProps, 'onChange'>;

export const BonusRow = memo(function BonusRow({
  zone,
  zoneBonuses,
  subtitle,
  onChange,
}: RowProps & Pick<ZoneConfig, 'zoneBonuses'> & { zone: ZoneId; subtitle: string }): ReactElement {
  const { t, format } = useWords();
  return (
    <StepperRow
      title={t(`zones.bonus.${zone}`)}
      subtitle={subtitle}
      value={bonusOf({ zoneBonuses }, zone)}
      range={BONUS_RANGE}
      show={format.number}
      onChange={(bonus) => onChange({ zoneBonuses: { ...zoneBonuses, [zone]: bonus } })}
      testID={`bonus-${zone}`}
    />
  );
});

export const CoefficientRow = memo(function CoefficientRow({
  layer,
  value,
  onChange,
}: RowProps & { layer: Layer; value: number }): ReactElement {
  const { t, format } = useWords();
  return (
    <StepperRow
      title={t(`kind.${layer}.button`)}
      value={value}
      range={COEFFICIENT_RANGE}
      show={(coefficient) => `×${format.number(coefficient)}`}
      onChange={(coefficient) => onChange({ [COEFFICIENT_FIELDS[layer]]: coefficient })}
      testID={`coefficient-${layer}`}
    />
  );
});
