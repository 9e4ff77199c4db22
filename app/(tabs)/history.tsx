import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TabScreen } from '@/app/routes';
import { HistoryEntry } from '@/components/history/HistoryEntry';
import { ListBody } from '@/components/layout/ListBody';
import { Screen } from '@/components/layout/Screen';
import { ChoosePlayerButton } from '@/components/players/ChoosePlayerButton';
import { PlayButton } from '@/components/shared/PlayButton';
import { ScorerChips } from '@/components/shared/ScorerChips';
import { Signpost } from '@/components/shared/Signpost';
import { useAllPlayers, usePlayer } from '@/hooks/usePlayers';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { SCORERS, type ScorerType } from '@/rules/scorers';

export function HistoryTab({ navigation }: TabScreen<'History'>): ReactElement {
  const { t, say } = useWords();
  const players = useAllPlayers();
  const [playerId, setPlayerId] = useState<string>();
  const [scorer, setScorer] = useState<ScorerType>();
  const player = usePlayer(playerId);
  const sessions = useSessions({ playerId: player?.id, scorer });
  const anySaved = useSessions().length > 0;
  const open = useCallback(
    (id: string) => navigation.navigate('SavedSession', { id }),
    [navigation],
  );
  const lack = anySaved ? 'noMatch' : 'empty';

  return (
    <Screen title={t('tab.History')} subtitle={t('count.sessions', { count: sessions.length })}>
      <ListBody
        testID="history-list"
        data={sessions}
        renderItem={({ item, index }) => (
          <HistoryEntry session={item} above={sessions[index - 1]} onOpen={open} />
        )}
        ListHeaderComponent={
          anySaved ? (
            <View className="gap-2">
              <ChoosePlayerButton
                label={player ? say.player(player) : t('history.allPlayers')}
                players={players}
                current={player}
                onChoose={setPlayerId}
                onChooseAll={() => setPlayerId(undefined)}
              />
              <ScorerChips options={[undefined, ...SCORERS]} chosen={scorer} onChoose={setScorer} />
            </View>
          ) : undefined
        }
        ListEmptyComponent={
          <Signpost
            icon="history"
            title={t(`history.${lack}.title`)}
            message={t(`history.${lack}.message`)}
          >
            <PlayButton onPress={() => navigation.navigate('Home')} />
          </Signpost>
        }
      />
    </Screen>
  );
}
