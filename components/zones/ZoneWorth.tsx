import { memo, type ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { PlusMinus } from '@/components/shared/PlusMinus';
import { useWords } from '@/hooks/useWords';
import { LAYERS } from '@/rules/scorers';
import {
  BONUS_RANGE,
  bonusOf,
  COEFFICIENT_FIELDS,
  COEFFICIENT_RANGE,
  zonesOf,
} from '@/rules/zones';

import type { ZoneEditorProps } from './ZoneCanvas';

const FIELDS_SHOWN = ['deepZoneOn', 'zoneBonuses', ...Object.values(COEFFICIENT_FIELDS)] as const;

const showTheSame = (a: ZoneEditorProps, b: ZoneEditorProps): boolean =>
  a.onChange === b.onChange && FIELDS_SHOWN.every((field) => a.config[field] === b.config[field]);

/** The bonuses and coefficients, which dragging a handle does not redraw. */
export const ZoneWorth = memo(function ZoneWorth({
  config,
  onChange,
}: ZoneEditorProps): ReactElement {
  const { t, format } = useWords();
  return (
    <>
      {zonesOf(config).map((zone) => (
        <PlusMinus
          key={zone}
          label={t(`zones.bonus.${zone}`)}
          hint={t(zone !== 'half' ? 'zones.elsewhere' : 'zones.wholeHalf')}
          value={bonusOf(config, zone)}
          range={BONUS_RANGE}
          show={format.number}
          onChange={(bonus) => onChange({ zoneBonuses: { ...config.zoneBonuses, [zone]: bonus } })}
          testID={`bonus-${zone}`}
        />
      ))}
      {config.scorerType === 'exchanges' && (
        <Section title={t('zones.coefficients')}>
          {LAYERS.map((layer) => (
            <PlusMinus
              key={layer}
              label={t(`kind.${layer}.button`)}
              value={config[COEFFICIENT_FIELDS[layer]]}
              range={COEFFICIENT_RANGE}
              show={(value) => `×${format.number(value)}`}
              onChange={(value) => onChange({ [COEFFICIENT_FIELDS[layer]]: value })}
              testID={`coefficient-${layer}`}
            />
          ))}
        </Section>
      )}
    </>
  );
}, showTheSame);
