import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useBusyAction } from '@/hooks/useBusyAction';

import { FormDialog } from './FormDialog';

interface ConfirmationProps {
  title: string;
  message: string;
  actionLabel: string;
  /** The action loses nothing, so it is not shown in red. */
  harmless?: boolean;
  disabled?: boolean;
  onConfirm: () => unknown;
  /** Called on Cancel, and once the action is done. */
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
  onClose,
  children,
}: ConfirmationProps): ReactElement {
  const [busy, run] = useBusyAction();

  async function act(): Promise<void> {
    await onConfirm();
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
        onPress: () => run(act),
        testID: 'confirm',
      }}
    >
      <Text tone="muted">{message}</Text>
      {children}
    </FormDialog>
  );
}
