import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextScale } from '@/components/ui/TextScale';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

function Strip({ message, ...button }: ButtonProps & { message: string }): ReactElement {
  const { narrow } = useScreenShape();
  return (
    <View role="alert" className="flex-row items-center gap-2 bg-error-700 py-1 pl-4 pr-2">
      <Text variant={narrow ? 'caption' : 'small'} tone="inverse" className="flex-1 py-1">
        {message}
      </Text>
      <Button {...button} />
    </View>
  );
}

/** Stands above every screen while something could not be written or read, and leaves it room. */
export function StorageAlerts(): ReactElement {
  const { t } = useWords();
  const { short } = useScreenShape();
  const { queue, unreadable } = useServices().storage;
  const failing = useStore(queue.failing);
  const damaged = [
    ...new Set(useStore(unreadable).map(({ holds }) => t(`storage.holds.${holds}`))),
  ];
  const inPlay = useOpenSession(({ state }) => state !== 'finished');
  const [acknowledged, setAcknowledged] = useState(false);
  const [busy, run] = useBusyAction();

  return (
    <TextScale max={short ? 1 : 1.2}>
      {failing && (
        <Strip
          message={t('storage.writeFailed') + (inPlay ? '' : ` ${t('storage.makeRoom')}`)}
          label={t('action.retry')}
          disabled={busy}
          onPress={() => run(queue.retry)}
          testID="retry-write"
        />
      )}
      {damaged.length > 0 && !acknowledged && (
        <Strip
          message={t('storage.unreadable', { what: damaged.join(', ') })}
          label={t('action.ok')}
          onPress={() => setAcknowledged(true)}
        />
      )}
    </TextScale>
  );
}
