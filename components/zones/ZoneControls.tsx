import type { ReactElement } from 'react';

import { PlusMinus } from '@/components/shared/PlusMinus';
import { Switch } from '@/components/ui/Switch';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { offersDeepZone, sizeOf } from '@/rules/zones';

import type { ZoneEditorProps } from './ZoneCanvas';
import { ZoneWorth } from './ZoneWorth';

export function ZoneControls({ config, onChange }: ZoneEditorProps): ReactElement {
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
      <ZoneWorth config={config} onChange={onChange} />
    </>
  );
}
