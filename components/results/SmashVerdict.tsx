import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/shared/Notice';
import { useTouchPauseOnExit } from '@/components/touch/useTouchPause';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { Bout } from '@/rules/bout';
import { buttonEffect } from '@/rules/recording';
import { buttonKinds } from '@/rules/scorers';

export function SmashVerdict({ bout }: { bout: Bout }): ReactElement {
  const { t } = useWords();
  const { live } = useServices();
  useTouchPauseOnExit();
  return (
    <Notice tone="clay" icon="help-outline" message={t('results.lastSmash')}>
      <View className="flex-row gap-2">
        {buttonKinds(bout).map((kind) => (
          <Button
            key={kind}
            label={t(`kind.${kind}.button`)}
            disabled={!buttonEffect(bout, kind)}
            onPress={() => live.recorder().press(kind)}
            testID={`kind-${kind}`}
          />
        ))}
      </View>
    </Notice>
  );
}
