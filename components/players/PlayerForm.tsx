import { useState, type ReactElement } from 'react';

import { FormDialog } from '@/components/shared/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import {
  classFault,
  hasNamesake,
  MAX_CLASS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLAYERS,
  nameFault,
  type Player,
} from '@/rules/players';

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
  const [name, setName] = useState(player?.name ?? '');
  const [className, setClassName] = useState(player?.className ?? suggestedClass ?? '');
  const [submitted, setSubmitted] = useState(false);
  const [, run] = useBusyAction();
  const draft = { name, className };
  const fault = !player && !players.hasRoomFor(1) ? 'noRoom' : nameFault(name);
  const nameErrors = {
    blank: submitted ? t('fault.blank') : undefined,
    tooLong: t('fault.tooLong', { max: MAX_NAME_LENGTH }),
    noRoom: t('fault.noRoom', { max: MAX_PLAYERS }),
  };

  function submit(): void {
    setSubmitted(true);
    if (fault || classFault(className)) return;
    if (player) players.edit(player.id, draft);
    else players.add([draft]).forEach((added) => onAdded?.(added));
    onClose();
  }

  return (
    <FormDialog
      title={t(player ? 'players.edit' : 'players.add')}
      onCancel={onClose}
      action={{ label: t('action.save'), onPress: () => run(submit), testID: 'player-save' }}
    >
      <TextField
        autoFocus
        autoCapitalize="words"
        label={t('players.name')}
        value={name}
        error={fault && nameErrors[fault]}
        warning={hasNamesake(draft, others) ? t('players.namesake') : undefined}
        onChangeText={setName}
        onSubmitEditing={() => run(submit)}
        testID="player-name"
      />
      <TextField
        autoCapitalize="characters"
        label={t('players.optionalClass')}
        value={className}
        error={classFault(className) && t('fault.tooLong', { max: MAX_CLASS_LENGTH })}
        onChangeText={setClassName}
        onSubmitEditing={() => run(submit)}
        testID="player-class"
      />
    </FormDialog>
  );
}
