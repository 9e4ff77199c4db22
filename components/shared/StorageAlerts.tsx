import { useTransition, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextScale } from '@/components/ui/TextScale';
import { useBout } from '@/hooks/useBout';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';

function AlertStrip({ message, ...button }: ButtonProps & { message: string }): ReactElement {
  const { narrow } = useScreenShape();
  return (
    <View role="alert" className="flex-row items-center gap-2 bg-danger py-1 pl-4 pr-2">
      <Text size={narrow ? 'caption' : 'small'} tone="inverse" className="flex-1 py-1">
        {message}
      </Text>
      <Button {...button} />
    </View>
  );
}

function WriteFailureAlert(): ReactNode {
  const { t } = useWords();
  const { queue } = useServices().storage;
  const failure = useStore(queue.failure);
  const inPlay = useBout(({ state }) => state !== 'finished');
  const [busy, whileBusy] = useTransition();
  if (!failure) return null;

  const message =
    failure.kind === 'bug'
      ? t('storage.bug', { error: failure.error instanceof Error ? failure.error.name : '?' })
      : t('storage.writeFailed') + (inPlay ? '' : ` ${t('storage.makeRoom')}`);
  return (
    <AlertStrip
      message={message}
      label={t('action.retry')}
      busy={busy}
      onPress={() => whileBusy(queue.retry)}
      testID="retry-write"
    />
  );
}

function DamageAlert(): ReactNode {
  const { t } = useWords();
  const damage = useStore(useServices().storage.damage);
  const [seen, setSeen] = useSetting('damageSeen');
  const unseen = damage.filter(({ key, replaced }) => !replaced && !seen.includes(key));
  if (unseen.length === 0) return null;

  const what = new Set(unseen.map(({ collection }) => t(`storage.holds.${collection}`)));
  return (
    <AlertStrip
      message={t('storage.unreadable', { what: [...what].join(', ') })}
      label={t('action.ok')}
      onPress={() => setSeen(damage.map(({ key }) => key))}
    />
  );
}

/** Stands above every screen while something could not be written or read, and leaves it room. */
export function StorageAlerts(): ReactElement {
  const { tablet } = useScreenShape();
  return (
    <TextScale max={tablet ? 1.2 : 1}>
      <WriteFailureAlert />
      <DamageAlert />
    </TextScale>
  );
}
