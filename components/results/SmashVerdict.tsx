import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

export function SmashVerdict(): ReactElement {
  const { t } = useWords();
  const { live } = useServices();
  return (
    <Notice tone="warning" icon="help-outline" message={t('results.lastSmash')}>
      <View className="flex-row gap-2">
        {(['smashWon', 'smashLost'] as const).map((kind) => (
          <Button
            key={kind}
            label={t(`kind.${kind}.button`)}
            onPress={() => live.press(kind)}
            testID={`kind-${kind}`}
          />
        ))}
      </View>
    </Notice>
  );
}
