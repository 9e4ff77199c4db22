import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/shared/RowGroup';
import { StepperRow } from '@/components/shared/StepperRow';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { useWords } from '@/hooks/useWords';
import { hasLayers, LAYERS, SCORERS } from '@/rules/scorers';
import {
  BONUS_RANGE,
  bonusOf,
  COEFFICIENT_FIELDS,
  COEFFICIENT_RANGE,
  sizeOf,
  zonesOf,
} from '@/rules/zones';

import type { ZoneEditorProps } from './ZoneCanvas';

function Coefficients({ config, onChange }: ZoneEditorProps): ReactElement {
  const { t, format } = useWords();
  return (
    <Section title={t('zones.coefficients')}>
      <RowGroup>
        {LAYERS.map((layer) => (
          <StepperRow
            key={layer}
            title={t(`kind.${layer}.button`)}
            value={config[COEFFICIENT_FIELDS[layer]]}
            range={COEFFICIENT_RANGE}
            show={(value) => `×${format.number(value)}`}
            onChange={(value) => onChange({ [COEFFICIENT_FIELDS[layer]]: value })}
            testID={`coefficient-${layer}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ZoneControls({ config, onChange }: ZoneEditorProps): ReactElement {
  const { t, format } = useWords();
  const size = sizeOf(config);
  const layered = hasLayers(config.scorerType);
  const elsewhere = t(layered ? 'zones.elsewhereTimesOne' : 'zones.elsewhereOnePoint');
  return (
    <>
      <RowGroup>
        {SCORERS[config.scorerType].zoneSwitch && (
          <SwitchRow
            title={t('zones.deepZone')}
            subtitle={t(config.deepZoneOn ? 'zones.deepOn' : 'zones.deepOff')}
            on={config.deepZoneOn}
            onChange={(deepZoneOn) => onChange({ deepZoneOn })}
            testID="deep-zone"
          />
        )}
        {size && (
          <StepperRow
            title={t(`zones.size.${size.field}.label`)}
            subtitle={t(`zones.size.${size.field}.cm`, { cm: size.cm })}
            value={size.pct}
            range={size.range}
            show={format.percent}
            onChange={(pct) => onChange({ [size.field]: pct })}
            testID="zone-size"
          />
        )}
        {zonesOf(config).map((zone) => (
          <StepperRow
            key={zone}
            title={t(`zones.bonus.${zone}`)}
            subtitle={size ? elsewhere : t('zones.wholeHalf')}
            value={bonusOf(config, zone)}
            range={BONUS_RANGE}
            show={format.number}
            onChange={(bonus) =>
              onChange({ zoneBonuses: { ...config.zoneBonuses, [zone]: bonus } })
            }
            testID={`bonus-${zone}`}
          />
        ))}
      </RowGroup>
      {layered && <Coefficients config={config} onChange={onChange} />}
    </>
  );
}
