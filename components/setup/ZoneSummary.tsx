import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { TextRoom } from '@/components/layout/TextRoom';
import { dotted } from '@/components/shared/dotted';
import { Notice } from '@/components/shared/Notice';
import { TableThumbnail } from '@/components/table/TableThumbnail';
import { Button } from '@/components/ui/Button';
import { CARD } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import type { Mode } from '@/rules/setup';
import { sizeOf, type ZoneConfig } from '@/rules/zones';

interface ZoneSummaryProps {
  config: ZoneConfig;
  mode: Mode;
  onEdit: () => void;
}

export function ZoneSummary({ config, mode, onEdit }: ZoneSummaryProps): ReactElement {
  const { t, say } = useWords();
  const size = sizeOf(config);
  const isExchanges = config.scorerType === 'exchanges';
  return (
    <Section title={t('setup.zones')}>
      <View
        className={`${CARD} flex-row flex-wrap items-center justify-end gap-x-3 py-3 pl-3 pr-1`}
      >
        <TableThumbnail config={config} size={64} />
        <TextRoom atLeast={96}>
          <Text variant="strong">{say.zones(config)}</Text>
          <Hint>
            {dotted(
              size && t('zones.cm', { cm: size.cm }),
              t('setup.bonus', { bonuses: say.bonuses(config) }),
            )}
          </Hint>
          {isExchanges && (
            <Hint>{t('setup.coefficients', { coefficients: say.coefficients(config) })}</Hint>
          )}
        </TextRoom>
        <Button variant="link" label={t('setup.editZones')} onPress={onEdit} testID="edit-zones" />
      </View>
      {isExchanges && !size && mode === 'ratio' && (
        <Notice tone="warning" message={t('setup.alwaysOnTarget')} />
      )}
    </Section>
  );
}
