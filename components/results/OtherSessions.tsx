import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ResultRow } from '@/components/history/ResultRow';
import { ListBody } from '@/components/layout/ListBody';
import { ChoosePlayerButton } from '@/components/players/ChoosePlayerButton';
import { dotted } from '@/components/shared/dotted';
import { Signpost } from '@/components/shared/Signpost';
import { Hint } from '@/components/ui/Text';
import { useAllPlayers, usePlayer } from '@/hooks/usePlayers';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { differences } from '@/rules/comparison';
import type { Session } from '@/rules/session';

/** The sessions that one can be set beside: the same pupil's at first, or another's. */
export function OtherSessions({
  session,
  onChoose,
}: {
  session: Session;
  onChoose: (id: string) => void;
}): ReactElement {
  const { t, say } = useWords();
  const players = useAllPlayers();
  const [playerId, setPlayerId] = useState(session.playerId);
  const player = usePlayer(playerId);
  const others = useSessions({ playerId, scorer: session.scorerType }).filter(
    ({ id }) => id !== session.id,
  );
  return (
    <ListBody
      data={others}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <Hint>{t('compare.choose')}</Hint>
          <ChoosePlayerButton
            label={say.player(player)}
            players={players}
            current={player}
            onChoose={setPlayerId}
          />
        </View>
      }
      ListEmptyComponent={
        <Signpost
          icon="compare"
          title={t('compare.none.title')}
          message={t('compare.none.message')}
        />
      }
      renderItem={({ item }) => (
        <View className="pb-2">
          <ResultRow
            session={item}
            title={say.moment(item.startedAt)}
            subtitle={dotted(say.duration(item), say.zones(item.configSnapshot))}
            comparable={differences(session, item).length === 0}
            onOpen={onChoose}
            testID="compare-row"
          />
        </View>
      )}
    />
  );
}
