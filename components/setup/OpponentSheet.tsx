import { useState, type ReactElement } from 'react';

import { PlayerSheet } from '@/components/players/PlayerSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useActivePlayers, usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import { opponentIdOf, pupilOpponent, type Lineup, type Opponent } from '@/rules/lineup';
import { MAX_NAME_LENGTH, nameFault } from '@/rules/players';
import { tidy } from '@/rules/text';

interface OpponentSheetProps {
  lineup: Lineup;
  /** `null` is nobody. */
  onChoose: (opponent: Opponent | null) => void;
  onClose: () => void;
}

/** A pupil, any name, or nobody. A name counts as it is typed, so closing the sheet keeps it. */
export function OpponentSheet({ lineup, onChoose, onClose }: OpponentSheetProps): ReactElement {
  const { t } = useWords();
  const others = useActivePlayers().filter(({ id }) => id !== lineup.playerId);
  const current = usePlayer(opponentIdOf(lineup));
  const [typed, setTyped] = useState(
    lineup.opponent?.kind === 'typed' ? lineup.opponent.label : '',
  );
  const fault = nameFault(typed);

  function type(text: string): void {
    setTyped(text);
    onChoose(nameFault(text) ? null : { kind: 'typed', label: tidy(text) });
  }

  function choose(opponent: Opponent | null): void {
    onChoose(opponent);
    onClose();
  }

  return (
    <PlayerSheet
      title={t('setup.opponent')}
      players={others}
      current={current}
      onChoose={({ id }) => choose(pupilOpponent(id))}
      onClose={onClose}
    >
      <TextField
        autoCapitalize="words"
        label={t('setup.typedOpponent')}
        value={typed}
        error={fault === 'tooLong' ? t('fault.tooLong', { max: MAX_NAME_LENGTH }) : undefined}
        onChangeText={type}
        onSubmitEditing={() => !fault && onClose()}
        testID="opponent"
      />
      {!fault && (
        <Button variant="solid" label={t('action.ok')} onPress={onClose} testID="opponent-save" />
      )}
      {current && (
        <Button label={t('setup.noOpponent')} onPress={() => choose(null)} testID="no-opponent" />
      )}
    </PlayerSheet>
  );
}
