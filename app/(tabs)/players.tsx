import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TabScreen } from '@/app/routes';
import { ListBody } from '@/components/layout/ListBody';
import { Screen } from '@/components/layout/Screen';
import { GuardedDialog } from '@/components/pin/Guarded';
import { ClassChips } from '@/components/players/ClassChips';
import { PinHint } from '@/components/players/PinHint';
import { PlayerForm } from '@/components/players/PlayerForm';
import { RosterRow, type RosterRequest } from '@/components/players/RosterRow';
import { Confirmation } from '@/components/shared/Confirmation';
import { Signpost } from '@/components/shared/Signpost';
import { Button } from '@/components/ui/Button';
import { useActivePlayers } from '@/hooks/usePlayers';
import { useRoster } from '@/hooks/useRoster';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

export function PlayersTab({ navigation }: TabScreen<'Players'>): ReactElement {
  const { t } = useWords();
  const { players } = useServices();
  const [wantedClass, setWantedClass] = useState<string>();
  const { classes, className, members } = useRoster(useActivePlayers(), wantedClass);
  const [adding, setAdding] = useState(false);
  const [request, setRequest] = useState<RosterRequest>();
  const close = (): void => setRequest(undefined);

  const answer = useCallback(
    (made: RosterRequest) => {
      if (made.to === 'open') navigation.navigate('Progress', { playerId: made.player.id });
      else setRequest(made);
    },
    [navigation],
  );

  function pasteList(): void {
    // A filter left on would hide the class that is about to be added.
    setWantedClass(undefined);
    navigation.navigate('PasteClass');
  }

  const isEmpty = members.length === 0;
  const addButton = (
    <Button
      variant="solid"
      icon="add"
      label={t(isEmpty ? 'players.add' : 'action.add')}
      onPress={() => setAdding(true)}
      testID="add-player"
    />
  );
  const pasteButton = (
    <Button icon="content-paste" label={t('paste.title')} onPress={pasteList} testID="paste-list" />
  );

  return (
    <Screen
      title={t('tab.Players')}
      subtitle={t('count.players', { count: members.length })}
      action={!isEmpty && addButton}
    >
      <ListBody
        data={members}
        renderItem={({ item }) => <RosterRow player={item} onRequest={answer} />}
        ListHeaderComponent={
          isEmpty ? undefined : (
            <View className="gap-2 pb-2">
              <PinHint onOpenSettings={() => navigation.navigate('Settings')} />
              {pasteButton}
              {classes.length > 0 && (
                <ClassChips
                  classes={classes}
                  chosen={className}
                  onChoose={setWantedClass}
                  otherwise={t('players.allClasses')}
                />
              )}
            </View>
          )
        }
        ListEmptyComponent={
          <Signpost
            icon="people"
            title={t('players.empty.title')}
            message={t('players.empty.message')}
          >
            {addButton}
            {pasteButton}
          </Signpost>
        }
      />
      {adding && (
        <PlayerForm
          suggestedClass={className}
          onAdded={(added) => className && setWantedClass(added.className)}
          onClose={() => setAdding(false)}
        />
      )}
      {request && (
        <GuardedDialog onCancel={close}>
          {request.to === 'edit' ? (
            <PlayerForm player={request.player} onClose={close} />
          ) : (
            <Confirmation
              title={t('players.deleteTitle', { name: request.player.name })}
              message={t('players.deleteMessage')}
              actionLabel={t('action.delete')}
              onConfirm={() => players.markDeleted(request.player.id)}
              onClose={close}
            />
          )}
        </GuardedDialog>
      )}
    </Screen>
  );
}
