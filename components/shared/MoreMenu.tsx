import { use, useState, type ReactElement, type ReactNode } from 'react';

import { GuardedDialog } from '@/components/pin/Guarded';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Concealed, Overlay } from '@/components/ui/Overlay';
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
  const chosen = items.filter((item) => 'dialog' in item).find(({ id }) => id === chosenId);
  const screenLocked = use(Concealed);

  function choose(item: MenuItem): void {
    if ('dialog' in item) return setChosenId(item.id);
    onClose();
    item.onPress();
  }

  const sheet = (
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
  );

  // If its screen locks, the menu asks for the PIN in place: hiding it would drop what was typed.
  return (
    <Concealed value={false}>
      <Overlay onDismiss={onClose}>
        <GuardedDialog
          key={chosenId}
          guarded={screenLocked || !!chosen?.guarded}
          onCancel={onClose}
        >
          {chosen ? chosen.dialog(onClose) : sheet}
        </GuardedDialog>
      </Overlay>
    </Concealed>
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
