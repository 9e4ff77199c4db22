import { useState, type ReactElement } from 'react';

import { PlayerForm } from '@/components/players/PlayerForm';
import { PlayerTiles } from '@/components/players/PlayerTiles';
import { Button } from '@/components/ui/Button';
import { usePlayedToday } from '@/hooks/usePlayedToday';
import { useActivePlayers } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import type { Player } from '@/rules/players';
import type { ScorerType } from '@/rules/scorers';

interface SetupPlayersProps {
  scorer: ScorerType;
  wantedClass: string | undefined;
  onClassChange: (className: string | undefined) => void;
  chosenId?: string;
  onChoose: (id: string) => void;
}

export function SetupPlayers({ scorer, ...tiles }: SetupPlayersProps): ReactElement {
  const { t } = useWords();
  const players = useActivePlayers();
  const playedToday = usePlayedToday(scorer);
  const [adding, setAdding] = useState(false);

  function chooseNewcomer({ id, className }: Player): void {
    tiles.onClassChange(className);
    tiles.onChoose(id);
  }

  return (
    <>
      {players.length > 0 && <PlayerTiles players={players} tickedIds={playedToday} {...tiles} />}
      <Button
        icon="add"
        label={t('players.add')}
        onPress={() => setAdding(true)}
        testID="add-player"
      />
      {adding && (
        <PlayerForm
          suggestedClass={tiles.wantedClass}
          onAdded={chooseNewcomer}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
