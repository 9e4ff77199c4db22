import type { ReactElement, ReactNode } from 'react';

import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { FormDialog } from '@/components/shared/FormDialog';
import { Card } from '@/components/ui/Card';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useLocked } from '@/hooks/usePin';
import { useWords } from '@/hooks/useWords';

import { PinChallenge } from './PinChallenge';

// The guard stands in what is drawn rather than on the way there, so no route gets round it.

function LockedBody(): ReactElement {
  const { t } = useWords();
  return (
    <ScrollBody reading>
      <Card className="w-full max-w-dialog gap-1 self-center">
        <Text role="heading" aria-level={2} variant="heading" className="text-center">
          {t('pin.title')}
        </Text>
        <PinChallenge />
      </Card>
    </ScrollBody>
  );
}

export function GuardedBody({ children }: { children: ReactNode }): ReactNode {
  return useLocked() ? <LockedBody /> : children;
}

export function GuardedScreen(screen: ScreenProps): ReactElement {
  const { title, subtitle, onBack } = screen;
  if (!useLocked()) return <Screen {...screen} />;
  return (
    <Screen title={title} subtitle={subtitle} onBack={onBack}>
      <LockedBody />
    </Screen>
  );
}

export function GuardedDialog({
  onCancel,
  children,
}: {
  onCancel: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useWords();
  const locked = useLocked();
  return (
    <Overlay onDismiss={onCancel}>
      {locked ? (
        <FormDialog title={t('pin.title')} onCancel={onCancel}>
          <PinChallenge />
        </FormDialog>
      ) : (
        children
      )}
    </Overlay>
  );
}
