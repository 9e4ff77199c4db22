import type { ReactElement } from 'react';

import { Row } from '@/components/shared/Row';
import { TableThumbnail } from '@/components/table/TableThumbnail';
import { Strong } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { Layer } from '@/rules/scorers';
import { sizeOf, type ZoneConfig } from '@/rules/zones';

interface ZoneRowProps {
  config: ZoneConfig;
  layers: readonly Layer[];
  onPress: () => void;
}

export function ZoneRow({ config, layers, onPress }: ZoneRowProps): ReactElement {
  const { t, say } = useWords();
  const size = sizeOf(config);
  const coefficients = say.coefficients({ configSnapshot: config, layers });
  return (
    <Row
      leading={<TableThumbnail config={config} size={48} />}
      title={say.zones(config)}
      subtitle={joinDetails(
        size && t('zones.cm', { cm: size.cm }),
        t('setup.bonus', { bonuses: say.bonuses(config) }),
        coefficients && t('setup.coefficients', { coefficients }),
      )}
      trailing={
        <Strong size="small" tone="primary">
          {t('setup.editZones')}
        </Strong>
      }
      onPress={onPress}
      testID="edit-zones"
    />
  );
}
