import { useState, type ReactElement } from 'react';

import { FormDialog } from '@/components/shared/FormDialog';
import type { ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import type { Player } from '@/rules/players';

import { PlayerTiles } from './PlayerTiles';

interface ChoosePlayerDialogProps {
  players: readonly Player[];
  current?: Player;
  action?: ButtonProps;
  onChoose: (id: string) => void;
  onCancel: () => void;
}

export function ChoosePlayerDialog({
  players,
  current,
  onChoose,
  ...dialog
}: ChoosePlayerDialogProps): ReactElement {
  const { t } = useWords();
  const [className, setClassName] = useState(current?.className);
  return (
    <FormDialog roomy title={t('players.choose')} {...dialog}>
      {players.length === 0 && <Text tone="muted">{t('players.empty.title')}</Text>}
      <PlayerTiles
        players={players}
        wantedClass={className}
        onClassChange={setClassName}
        chosenId={current?.id}
        onChoose={onChoose}
      />
    </FormDialog>
  );
}
