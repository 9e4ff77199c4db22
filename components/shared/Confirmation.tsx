import { useTransition, type ReactElement, type ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';

import { FormDialog } from './FormDialog';

interface ConfirmationProps {
  title: string;
  message: string;
  actionLabel: string;
  /** The action loses nothing, so it is not shown in red. */
  harmless?: boolean;
  disabled?: boolean;
  /** Gives `false` if it failed. */
  onConfirm: () => unknown;
  /** The toast that says it worked. */
  doneMessage?: string;
  /** Called on Cancel, and once the action is over. */
  onClose: () => void;
  children?: ReactNode;
}

/** The one confirmation dialog. It locks while its action is under way. */
export function Confirmation({
  title,
  message,
  actionLabel,
  harmless,
  disabled,
  onConfirm,
  doneMessage,
  onClose,
  children,
}: ConfirmationProps): ReactElement {
  const toast = useToast();
  const [busy, whileBusy] = useTransition();

  async function act(): Promise<void> {
    if ((await onConfirm()) !== false && doneMessage) toast({ message: doneMessage });
    onClose();
  }

  return (
    <FormDialog
      title={title}
      busy={busy}
      onCancel={onClose}
      action={{
        label: actionLabel,
        variant: harmless ? 'solid' : 'danger',
        disabled,
        onPress: () => whileBusy(act),
        testID: 'confirm',
      }}
    >
      <Text tone="muted">{message}</Text>
      {children}
    </FormDialog>
  );
}
