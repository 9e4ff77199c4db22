import { useState, type ReactElement } from 'react';

import { PlayerForm } from '@/components/players/PlayerForm';
import { PlayerSheet } from '@/components/players/PlayerSheet';
import { LinkRow } from '@/components/shared/LinkRow';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useClassInView } from '@/hooks/useClasses';
import type { LineupChoice } from '@/hooks/useLineup';
import { useOpponentName } from '@/hooks/useOpponentName';
import { useActivePlayers, usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import { opponentIdOf } from '@/rules/lineup';
import type { Player } from '@/rules/players';

import { OpponentSheet } from './OpponentSheet';

type Question = 'newPlayer' | 'visitor' | 'opponent' | 'observer';

/** The choices that the tiles do not cover: a new player, a visitor, the opponent, the observer. */
export function LineupRows({ choice }: { choice: LineupChoice }): ReactElement {
  const { t } = useWords();
  const players = useActivePlayers();
  const { className } = useClassInView();
  const { lineup, rotation } = choice;
  const opponentName = useOpponentName(lineup ?? {});
  const observer = usePlayer(lineup?.observerId);
  const [asking, ask] = useState<Question>();
  const close = (): void => ask(undefined);
  const answerWith =
    (pick: (id: string) => void) =>
    ({ id }: Player): void => {
      pick(id);
      close();
    };
  const addPlayer = { onPress: () => ask('newPlayer'), testID: 'add-player' };

  return (
    <>
      <RowGroup>
        {rotation.table.length > 0 ? (
          <Row
            title={t('setup.someoneElse')}
            onPress={() => ask('visitor')}
            aside={<IconButton icon="person-add" label={t('players.add')} {...addPlayer} />}
            testID="someone-else"
          />
        ) : (
          <Row
            tone="primary"
            leading={<Icon name="person-add" tone="primary" />}
            title={t('players.add')}
            {...addPlayer}
          />
        )}
        {lineup && !rotation.bothScored && (
          <LinkRow
            title={t('setup.opponent')}
            value={opponentName ?? t('setup.optional')}
            onPress={() => ask('opponent')}
            testID="choose-opponent"
          />
        )}
        {observer && (
          <LinkRow
            title={t('setup.observer')}
            value={observer.name}
            onPress={() => ask('observer')}
            testID="choose-observer"
          />
        )}
      </RowGroup>
      {asking === 'newPlayer' && (
        <PlayerForm
          suggestedClass={className}
          onAdded={({ id }) => choice.pickPupil(id)}
          onClose={close}
        />
      )}
      {asking === 'visitor' && (
        <PlayerSheet
          title={t('players.choose')}
          players={players}
          onChoose={answerWith(choice.pickPupil)}
          onClose={close}
        />
      )}
      {asking === 'opponent' && lineup && (
        <OpponentSheet lineup={lineup} onChoose={choice.pickOpponent} onClose={close} />
      )}
      {asking === 'observer' && lineup && (
        <PlayerSheet
          title={t('setup.observer')}
          players={players.filter(
            ({ id }) => id !== lineup.playerId && id !== opponentIdOf(lineup),
          )}
          current={observer}
          onChoose={answerWith(choice.pickObserver)}
          onClose={close}
        />
      )}
    </>
  );
}
