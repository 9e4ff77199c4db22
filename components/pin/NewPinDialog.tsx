import { use, useState, useTransition, type ReactElement } from 'react';

import { FormDialog } from '@/components/shared/FormDialog';
import { Errand } from '@/hooks/usePin';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

import { Keypad } from './Keypad';

interface NewPinDialogProps {
  onChosen: (recoveryCode: string) => void;
  onCancel: () => void;
}

export function NewPinDialog({ onChosen, onCancel }: NewPinDialogProps): ReactElement {
  const { t } = useWords();
  const { pin } = useServices();
  const errand = use(Errand);
  const [first, setFirst] = useState<string>();
  const [fault, setFault] = useState<'mismatch' | 'notStored'>();
  const [busy, whileBusy] = useTransition();

  async function store(typed: string): Promise<void> {
    const recoveryCode = await pin.choose(typed, errand);
    if (recoveryCode) onChosen(recoveryCode);
    else setFault('notStored');
  }

  function enter(typed: string): void {
    setFirst(first ? undefined : typed);
    setFault(first && typed !== first ? 'mismatch' : undefined);
    if (typed === first) whileBusy(() => store(typed));
  }

  return (
    <FormDialog title={t('pin.title')} busy={busy} onCancel={onCancel}>
      <Keypad
        prompt={t(first ? 'pin.again' : 'pin.choose')}
        error={fault && t(`pin.${fault}`)}
        disabled={busy}
        onComplete={enter}
      />
    </FormDialog>
  );
}
