import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { FormDialog } from '@/components/shared/FormDialog';
import { Card } from '@/components/ui/Card';
import { Concealed, Overlay } from '@/components/ui/Overlay';
import { Strong } from '@/components/ui/Text';
import { useLocked } from '@/hooks/usePin';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

import { PinChallenge } from './PinChallenge';

// The guard stands in what is drawn rather than on the way there, so no route gets round it.

/** A screen and a dialog above it can lock together. One keypad opens both. */
const usePinDialogOpen = create(() => false);

/** Once opened, guarded content stays mounted while locked, so that nothing typed is lost. */
function useHasOpened(locked: boolean): boolean {
  const [hasOpened, setHasOpened] = useState(!locked);
  if (!locked && !hasOpened) setHasOpened(true);
  return hasOpened;
}

export function GuardedBody({ children }: { children: ReactNode }): ReactElement {
  const { t } = useWords();
  const locked = useLocked();
  const hasOpened = useHasOpened(locked);
  const inView = useIsFocused();
  const askedInDialog = usePinDialogOpen();
  return (
    <>
      {hasOpened && (
        <View style={{ flex: 1, display: locked ? 'none' : 'flex' }}>
          <Concealed value={locked}>{children}</Concealed>
        </View>
      )}
      {locked && inView && !askedInDialog && (
        <ScrollBody>
          <Card className="w-full max-w-dialog gap-1 self-center">
            <Strong role="heading" aria-level={2} size="heading" className="text-center">
              {t('pin.title')}
            </Strong>
            <PinChallenge />
          </Card>
        </ScrollBody>
      )}
    </>
  );
}

export function GuardedScreen({ action, footer, children, ...screen }: ScreenProps): ReactElement {
  const open = !useLocked();
  return (
    <Screen {...screen} action={open && action} footer={open && footer}>
      <GuardedBody>{children}</GuardedBody>
    </Screen>
  );
}

export function PinDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useWords();
  useLayoutEffect(() => {
    usePinDialogOpen.setState(true);
    return () => usePinDialogOpen.setState(false);
  }, []);

  return (
    <FormDialog title={t('pin.title')} onCancel={onCancel}>
      <PinChallenge />
    </FormDialog>
  );
}

interface GuardedDialogProps {
  guarded?: boolean;
  onCancel: () => void;
  children: ReactNode;
}

/** A dialog that had to ask for the PIN is an errand of its own: closing it locks again. */
export function GuardedDialog({
  guarded = true,
  onCancel,
  children,
}: GuardedDialogProps): ReactElement {
  const { lock } = useServices().pin;
  const locked = useLocked() && guarded;
  const hasOpened = useHasOpened(locked);
  const [askedForPin] = useState(locked);
  useEffect(() => (askedForPin ? lock.close : undefined), [askedForPin, lock]);

  return (
    <Overlay onDismiss={onCancel}>
      {hasOpened && <Concealed value={locked}>{children}</Concealed>}
      {locked && <PinDialog onCancel={onCancel} />}
    </Overlay>
  );
}
