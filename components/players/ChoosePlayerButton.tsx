import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useWords } from '@/hooks/useWords';
import type { Player } from '@/rules/players';

import { ChoosePlayerDialog } from './ChoosePlayerDialog';

interface ChoosePlayerButtonProps {
  label: string;
  iconOnly?: boolean;
  players: readonly Player[];
  current?: Player;
  onChoose: (id: string) => void;
  /** Also offers "All players". */
  onChooseAll?: () => void;
}

export function ChoosePlayerButton({
  players,
  current,
  onChoose,
  onChooseAll,
  ...button
}: ChoosePlayerButtonProps): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);

  function choose(id?: string): void {
    setOpen(false);
    if (id) onChoose(id);
    else onChooseAll?.();
  }

  return (
    <>
      <Button
        {...button}
        icon="person-search"
        onPress={() => setOpen(true)}
        testID="choose-player"
      />
      {open && (
        <ChoosePlayerDialog
          players={players}
          current={current}
          action={onChooseAll && { label: t('history.allPlayers'), onPress: () => choose() }}
          onChoose={choose}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
}
