import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

import { Notice } from './Notice';

/** Stands above every screen while something could not be written or read. */
export function StorageAlerts(): ReactNode {
  const { t } = useWords();
  const { queue, unreadable } = useServices().storage;
  const failing = useStore(queue.failing);
  const damaged = [
    ...new Set(useStore(unreadable).map(({ holds }) => t(`storage.holds.${holds}`))),
  ];
  const [acknowledged, setAcknowledged] = useState(false);
  const [busy, run] = useBusyAction();
  const showDamage = damaged.length > 0 && !acknowledged;
  if (!failing && !showDamage) return null;

  return (
    <View className="gap-1 px-2 pt-2">
      {failing && (
        <Notice tone="error" message={t('storage.writeFailed')}>
          <Button
            label={t('action.retry')}
            disabled={busy}
            onPress={() => run(queue.retry)}
            testID="retry-write"
          />
        </Notice>
      )}
      {showDamage && (
        <Notice tone="error" message={t('storage.unreadable', { what: damaged.join(', ') })}>
          <Button label={t('action.ok')} onPress={() => setAcknowledged(true)} />
        </Notice>
      )}
    </View>
  );
}
