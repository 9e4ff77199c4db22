import { memo, type ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { PlusMinus } from '@/components/shared/PlusMinus';
import { Switch } from '@/components/ui/Switch';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { LAYERS } from '@/rules/scorers';
import {
  BONUS_RANGE,
  bonusOf,
  COEFFICIENT_FIELDS,
  COEFFICIENT_RANGE,
  offersDeepZone,
  sizeOf,
  zonesOf,
} from '@/rules/zones';

import type { ZoneEditorProps } from './ZoneCanvas';

export const ZoneControls = memo(function ZoneControls({
  config,
  onChange,
}: ZoneEditorProps): ReactElement {
  const { t, format } = useWords();
  const size = sizeOf(config);
  return (
    <>
      {offersDeepZone(config.scorerType) && (
        <Switch
          label={t('zones.deepZone')}
          hint={t(config.deepZoneOn ? 'zones.deepOn' : 'zones.deepOff')}
          on={config.deepZoneOn}
          onChange={(deepZoneOn) => onChange({ deepZoneOn })}
          testID="deep-zone"
        />
      )}
      {size && (
        <>
          <Hint>{t('zones.dragHint')}</Hint>
          <PlusMinus
            label={t(`zones.size.${size.field}.label`)}
            hint={t(`zones.size.${size.field}.cm`, { cm: size.cm })}
            value={size.pct}
            range={size.range}
            show={format.percent}
            onChange={(pct) => onChange({ [size.field]: pct })}
            testID="zone-size"
          />
        </>
      )}
      {zonesOf(config).map((zone) => (
        <PlusMinus
          key={zone}
          label={t(`zones.bonus.${zone}`)}
          hint={t(size ? 'zones.elsewhere' : 'zones.wholeHalf')}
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
});
