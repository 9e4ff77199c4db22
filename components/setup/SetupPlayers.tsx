import { useDeferredValue, useState, type ReactElement } from 'react';

import { Later } from '@/components/layout/Later';
import { PlayerForm } from '@/components/players/PlayerForm';
import { PlayerTiles } from '@/components/players/PlayerTiles';
import { Button } from '@/components/ui/Button';
import { usePlayedToday } from '@/hooks/usePlayedToday';
import { useActivePlayers } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import type { Player } from '@/rules/players';
import type { ScorerType } from '@/rules/scorers';

const FIRST_TILES = 18;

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
  // The lower tiles follow while the screen slides in.
  const atMost = useDeferredValue(Infinity, FIRST_TILES);

  function chooseNewcomer({ id, className }: Player): void {
    tiles.onClassChange(className);
    tiles.onChoose(id);
  }

  return (
    <>
      {players.length > 0 && (
        <PlayerTiles players={players} tickedIds={playedToday} atMost={atMost} {...tiles} />
      )}
      <Later>
        <Button
          icon="add"
          label={t('players.add')}
          onPress={() => setAdding(true)}
          testID="add-player"
        />
      </Later>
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
