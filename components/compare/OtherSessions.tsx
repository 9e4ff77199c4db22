import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ResultBadge } from '@/components/history/ResultBadge';
import { ListBody } from '@/components/layout/ListBody';
import { PlayerPicker } from '@/components/players/PlayerPicker';
import { EmptyMessage } from '@/components/shared/EmptyMessage';
import { Row } from '@/components/shared/Row';
import { RowGroupSlice } from '@/components/shared/RowGroup';
import { Hint } from '@/components/ui/Text';
import { usePlayer } from '@/hooks/usePlayers';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { differences } from '@/rules/comparison';
import type { Session } from '@/rules/session';

interface OtherSessionsProps {
  session: Session;
  onChoose: (id: string) => void;
}

/** The sessions that one can be set beside: the same pupil's at first, or another's. */
export function OtherSessions({ session, onChoose }: OtherSessionsProps): ReactElement {
  const { t, say } = useWords();
  const [playerId, setPlayerId] = useState(session.playerId);
  const player = usePlayer(playerId);
  const others = useSessions({ playerId, scorer: session.scorerType })
    .filter(({ id }) => id !== session.id)
    .reverse();

  return (
    <ListBody
      data={others}
      ListHeaderComponent={
        <View className="gap-2 pb-3">
          <Hint>{t('compare.choose')}</Hint>
          <PlayerPicker label={say.playerInClass(player)} current={player} onChoose={setPlayerId} />
        </View>
      }
      ListEmptyComponent={
        <EmptyMessage
          icon="compare"
          title={t('compare.none.title')}
          message={t('compare.none.message')}
        />
      }
      renderItem={({ item, index }) => (
        <RowGroupSlice first={index === 0} last={index === others.length - 1}>
          <Row
            title={say.moment(item.startedAt)}
            subtitle={joinDetails(say.length(item.limit), say.zones(item.configSnapshot))}
            flag={differences(session, item).length > 0 ? t('progress.notComparable') : undefined}
            trailing={<ResultBadge session={item} />}
            onPress={() => onChoose(item.id)}
            testID="compare-row"
          />
        </RowGroupSlice>
      )}
    />
  );
}
