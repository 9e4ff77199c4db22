import type { ReactElement, ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useWords } from '@/hooks/useWords';

interface FormDialogProps {
  title: string;
  /** None where choosing something in the body is the action. */
  action?: ButtonProps;
  onCancel: () => void;
  busy?: boolean;
  children: ReactNode;
}

/** A dialog with an outlined Cancel and a solid action. */
export function FormDialog({ action, onCancel, busy, ...dialog }: FormDialogProps): ReactElement {
  const { t } = useWords();
  return (
    <Dialog
      {...dialog}
      onDismiss={() => !busy && onCancel()}
      buttons={
        <>
          <Button
            label={t('action.cancel')}
            disabled={busy}
            onPress={onCancel}
            testID="cancel"
            className="grow"
          />
          {action && <Button variant="solid" busy={busy} className="grow" {...action} />}
        </>
      }
    />
  );
}
