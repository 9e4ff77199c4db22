import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/shared/Figure';
import { Card } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { MISS_DIRECTIONS, type Placement } from '@/rules/placement';

export function Misses({
  placement: { misses, unplaced },
}: {
  placement: Placement;
}): ReactElement {
  const { t } = useWords();
  return (
    <Card className="gap-1">
      <Text role="heading" aria-level={2} variant="strong">
        {t('results.misses')}
      </Text>
      <View className="flex-row items-end gap-2">
        {MISS_DIRECTIONS.map((direction) => (
          <View key={direction} className="flex-1">
            <Figure
              label={t(`miss.${direction}`)}
              value={String(misses[direction])}
              testID={`miss-${direction}`}
            />
          </View>
        ))}
      </View>
      {unplaced > 0 && <Hint testID="unplaced">{t('results.unplaced', { count: unplaced })}</Hint>}
    </Card>
  );
}
