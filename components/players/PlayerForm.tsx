import type { ReactElement } from 'react';

import { useAllPlayers } from '@/hooks/usePlayers';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { Player, PlayerDraft } from '@/rules/players';

import { NameAndClassForm } from './NameAndClassForm';

interface PlayerFormProps {
  /** The player to edit. Without one, the form adds a player. */
  player?: Player;
  suggestedClass?: string;
  onAdded?: (player: Player) => void;
  onClose: () => void;
}

export function PlayerForm({
  player,
  suggestedClass,
  onAdded,
  onClose,
}: PlayerFormProps): ReactElement {
  const { t } = useWords();
  const { players } = useServices();
  const others = useAllPlayers().filter(({ id }) => id !== player?.id);

  function submit(draft: PlayerDraft): void {
    if (player) players.edit(player.id, draft);
    else players.add([draft]).forEach((added) => onAdded?.(added));
  }

  return (
    <NameAndClassForm
      title={t(player ? 'players.edit' : 'players.add')}
      initial={player ?? { name: '', className: suggestedClass }}
      others={others}
      onSubmit={submit}
      onClose={onClose}
    />
  );
}
