import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/shared/RowGroup';
import { StepperRow } from '@/components/shared/StepperRow';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { useWords } from '@/hooks/useWords';
import { hasLayers, LAYERS, SCORERS } from '@/rules/scorers';
import { COEFFICIENT_FIELDS, sizeOf, zonesOf } from '@/rules/zones';

import { BonusRow, CoefficientRow } from './PointsRows';
import type { ZoneEditorProps } from './ZoneCanvas';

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
          <BonusRow
            key={zone}
            zone={zone}
            zoneBonuses={config.zoneBonuses}
            subtitle={size ? elsewhere : t('zones.wholeHalf')}
            onChange={onChange}
          />
        ))}
      </RowGroup>
      {layered && (
        <Section title={t('zones.coefficients')}>
          <RowGroup>
            {LAYERS.map((layer) => (
              <CoefficientRow
                key={layer}
                layer={layer}
                value={config[COEFFICIENT_FIELDS[layer]]}
                onChange={onChange}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
