import { useState, type ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { PlayerTiles } from '@/components/players/PlayerTiles';
import { useClassInView, usePupilsOf } from '@/hooks/useClasses';
import type { LineupChoice } from '@/hooks/useLineup';
import { useActivePlayers } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { opponentIdOf } from '@/rules/lineup';
import { playersOnOffer, type Player } from '@/rules/players';
import { TABLE_SIZE, turnsTaken } from '@/rules/rotation';

import { LineupRows } from './LineupRows';
import { TableSheet } from './TableSheet';

/** The pupils of the table, or of the whole class, each with their role in the next bout. */
export function SetupPlayers({ choice }: { choice: LineupChoice }): ReactElement {
  const { t } = useWords();
  const players = useActivePlayers();
  const { className } = useClassInView();
  const pupils = usePupilsOf(className);
  const [choosingTable, setChoosingTable] = useState(false);
  const {
    lineup,
    rotation: { table, turns, bothScored },
  } = choice;
  const hasTable = table.length > 0;
  const pair = [lineup?.playerId, lineup && opponentIdOf(lineup)];

  const withVisitors = [...new Set([...table, ...pair])];
  const shown = hasTable
    ? withVisitors.flatMap((id) => players.find((player) => player.id === id) ?? [])
    : playersOnOffer(players, className);

  function roleOf(id: string): string | undefined {
    if (id === lineup?.observerId) return t('setup.role.observer');
    if (!pair.includes(id)) return undefined;
    return t(id === pair[0] || bothScored ? 'setup.role.player' : 'setup.role.opponent');
  }

  function captionOf({ id }: Player): string {
    const count = turnsTaken(turns, id);
    return joinDetails(roleOf(id), count > 0 && t('setup.turnsToday', { count }));
  }

  const untabledTitle = t(bothScored ? 'setup.twoPlayers' : 'setup.player');
  const tableLink = {
    label: t(hasTable ? 'action.change' : 'setup.table.title'),
    onPress: () => setChoosingTable(true),
    testID: 'my-table',
  };

  return (
    <Section
      title={hasTable ? t('setup.table.title') : untabledTitle}
      link={pupils.length >= TABLE_SIZE.min ? tableLink : undefined}
    >
      {shown.length > 0 && (
        <PlayerTiles
          players={shown}
          several={bothScored}
          chosenIds={pair.slice(0, bothScored ? 2 : 1)}
          captionOf={captionOf}
          onPress={({ id }) => choice.pickPupil(id)}
        />
      )}
      <LineupRows choice={choice} />
      {choosingTable && (
        <TableSheet
          className={className}
          table={table}
          onSaved={choice.clear}
          onClose={() => setChoosingTable(false)}
        />
      )}
    </Section>
  );
}
