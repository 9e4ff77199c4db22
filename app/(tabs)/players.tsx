import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TabScreen } from '@/app/routes';
import { ListBody } from '@/components/layout/ListBody';
import { Screen } from '@/components/layout/Screen';
import { DeletedPlayers } from '@/components/players/DeletedPlayers';
import { PlayerForm } from '@/components/players/PlayerForm';
import { RosterRow } from '@/components/players/RosterRow';
import { EmptyMessage } from '@/components/shared/EmptyMessage';
import { Picker } from '@/components/shared/Picker';
import { RowGroupSlice } from '@/components/shared/RowGroup';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useClassInView } from '@/hooks/useClasses';
import { useActivePlayers } from '@/hooks/usePlayers';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { classOf } from '@/rules/class-names';
import { groupBy } from '@/rules/collections';
import { sortedByName, type Player } from '@/rules/players';

export function PlayersTab({ navigation }: TabScreen<'Players'>): ReactElement {
  const { t, say } = useWords();
  const toast = useToast();
  const players = useActivePlayers();
  const sessions = useSessions();
  const { className, classes } = useClassInView();
  const [wantedFilter, setFilter] = useState<string>();
  const [adding, setAdding] = useState(false);
  const filter = classes.find((name) => name === wantedFilter);
  const listed = useMemo(
    () =>
      sortedByName(players.filter((player) => filter === undefined || classOf(player) === filter)),
    [players, filter],
  );
  const sessionsByPlayer = useMemo(() => groupBy(sessions, ({ playerId }) => playerId), [sessions]);

  function showAdded(player: Player): void {
    toast({ message: t('players.added', { name: player.name }) });
    if (filter !== undefined) setFilter(classOf(player));
  }

  const open = useCallback(
    ({ id }: Player) => navigation.navigate('Progress', { playerId: id }),
    [navigation],
  );

  function pasteList(): void {
    // A filter left on would hide the class that is about to be added.
    setFilter(undefined);
    navigation.navigate('PasteClass');
  }

  const addButtons = (
    <View className="flex-row flex-wrap gap-2 pb-3">
      <Button
        variant="solid"
        icon="add"
        label={t('players.add')}
        onPress={() => setAdding(true)}
        testID="add-player"
        className="grow"
      />
      <Button
        icon="content-paste"
        label={t('paste.title')}
        onPress={pasteList}
        testID="paste-list"
        className="grow"
      />
    </View>
  );
  const classFilter = (
    <Picker
      subject="filter"
      title={t('players.class')}
      options={[undefined, ...classes]}
      chosen={filter}
      nameOf={(name) => (name === undefined ? t('players.allClasses') : say.className(name))}
      onChoose={setFilter}
      className="max-w-[50%]"
    />
  );

  return (
    <Screen
      title={t('tab.Players')}
      subtitle={t('count.players', { count: listed.length })}
      action={classes.length > 1 && classFilter}
    >
      <ListBody
        data={listed}
        renderItem={({ item, index }) => (
          <RowGroupSlice first={index === 0} last={index === listed.length - 1}>
            <RosterRow
              player={item}
              sessionCount={sessionsByPlayer.get(item.id)?.length ?? 0}
              onOpen={open}
            />
          </RowGroupSlice>
        )}
        ListHeaderComponent={listed.length > 0 ? addButtons : undefined}
        ListEmptyComponent={
          <EmptyMessage
            icon="people"
            title={t('players.empty.title')}
            message={t('players.empty.message')}
          >
            {addButtons}
          </EmptyMessage>
        }
        ListFooterComponent={
          <View className="pt-3">
            <DeletedPlayers />
          </View>
        }
      />
      {adding && (
        <PlayerForm
          suggestedClass={filter ?? className}
          onAdded={showAdded}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
