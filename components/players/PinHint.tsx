import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/Button';
import { usePinIsSet } from '@/hooks/usePin';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';

export function PinHint({ onOpenSettings }: { onOpenSettings: () => void }): ReactNode {
  const { t } = useWords();
  const [hint, setHint] = useSetting('pinHint');
  if (usePinIsSet() || hint !== 'due') return null;
  return (
    <Notice icon="lock-outline" message={t('pin.hint')}>
      <View className="max-w-full flex-row flex-wrap justify-end">
        <Button variant="link" label={t('action.notNow')} onPress={() => setHint('dismissed')} />
        <Button variant="link" label={t('pin.set')} onPress={onOpenSettings} />
      </View>
    </Notice>
  );
}
