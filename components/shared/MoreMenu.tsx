import { useState, type ReactElement, type ReactNode } from 'react';

import { GuardedDialog } from '@/components/pin/Guarded';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { useWords } from '@/hooks/useWords';

import { Row } from './Row';
import { RowGroup } from './RowGroup';

export type MenuItem = {
  /** Also its test id. */
  id: string;
  label: string;
  detail?: string;
  icon: IconName;
  destructive?: boolean;
} & ({ onPress: () => void } | { dialog: (close: () => void) => ReactNode; guarded?: boolean });

interface MenuProps {
  title: string;
  items: readonly MenuItem[];
}

/** A sheet of actions. One that needs a dialog shows it in the sheet's place, after the PIN if guarded. */
export function MenuSheet({
  title,
  items,
  onClose,
}: MenuProps & { onClose: () => void }): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  const chosen = items.find(({ id }) => id === chosenId);

  function choose(item: MenuItem): void {
    if ('dialog' in item) return setChosenId(item.id);
    onClose();
    item.onPress();
  }

  return (
    <Overlay onDismiss={onClose}>
      {chosen && 'dialog' in chosen ? (
        <GuardedDialog guarded={!!chosen.guarded} onCancel={onClose}>
          {chosen.dialog(onClose)}
        </GuardedDialog>
      ) : (
        <Sheet title={title} onClose={onClose}>
          <RowGroup>
            {items.map((item) => (
              <Row
                key={item.id}
                title={item.label}
                subtitle={item.detail}
                tone={item.destructive ? 'danger' : 'ink'}
                leading={<Icon name={item.icon} tone={item.destructive ? 'danger' : 'primary'} />}
                onPress={() => choose(item)}
                testID={item.id}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Overlay>
  );
}

/** Rare and destructive actions, behind ⋯. */
export function MoreMenu({
  testID = 'more',
  ...menu
}: MenuProps & { testID?: string }): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t('action.more', { label: menu.title })}
        onPress={() => setOpen(true)}
        testID={testID}
      />
      {open && <MenuSheet {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}
