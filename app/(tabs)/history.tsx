import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TabScreen } from '@/app/routes';
import { HistoryEntry } from '@/components/history/HistoryEntry';
import { ListBody } from '@/components/layout/ListBody';
import { Screen } from '@/components/layout/Screen';
import { PlayerPicker } from '@/components/players/PlayerPicker';
import { EmptyMessage } from '@/components/shared/EmptyMessage';
import { Picker } from '@/components/shared/Picker';
import { PlayButton } from '@/components/shared/PlayButton';
import { usePlayer } from '@/hooks/usePlayers';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { SCORER_TYPES, type ScorerType } from '@/rules/scorers';

export function HistoryTab({ navigation }: TabScreen<'History'>): ReactElement {
  const { t, say } = useWords();
  const [playerId, setPlayerId] = useState<string>();
  const [scorer, setScorer] = useState<ScorerType>();
  const player = usePlayer(playerId);
  const played = useSessions({ playerId: player?.id, scorer });
  const sessions = useMemo(() => [...played].reverse(), [played]);
  const anySaved = useSessions().length > 0;
  const open = useCallback(
    (id: string) => navigation.navigate('SavedSession', { id }),
    [navigation],
  );
  const lack = anySaved ? 'noMatch' : 'empty';

  const filters = (
    <View className="flex-row flex-wrap gap-2">
      <PlayerPicker
        label={player ? say.playerInClass(player) : t('history.allPlayers')}
        current={player}
        onChoose={setPlayerId}
        onChooseAll={() => setPlayerId(undefined)}
        className="grow"
      />
      <Picker
        subject="scorer"
        title={t('history.scorer')}
        options={[undefined, ...SCORER_TYPES]}
        chosen={scorer}
        nameOf={(option) => t(option ? `scorer.${option}.name` : 'history.allScorers')}
        onChoose={setScorer}
        className="grow"
      />
    </View>
  );

  return (
    <Screen title={t('tab.History')} subtitle={t('count.sessions', { count: sessions.length })}>
      <ListBody
        testID="history-list"
        data={sessions}
        renderItem={({ item, index }) => (
          <HistoryEntry
            session={item}
            above={sessions[index - 1]}
            below={sessions[index + 1]}
            onOpen={open}
          />
        )}
        ListHeaderComponent={anySaved ? filters : undefined}
        ListEmptyComponent={
          <EmptyMessage
            icon="history"
            title={t(`history.${lack}.title`)}
            message={t(`history.${lack}.message`)}
          >
            <PlayButton onPress={() => navigation.navigate('Home')} />
          </EmptyMessage>
        }
      />
    </Screen>
  );
}
