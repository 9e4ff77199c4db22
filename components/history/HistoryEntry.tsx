import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { dotted } from '@/components/shared/dotted';
import { Text } from '@/components/ui/Text';
import { usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import type { Session } from '@/rules/session';

import { ResultRow } from './ResultRow';

interface HistoryEntryProps {
  session: Session;
  above?: Session;
  onOpen: (id: string) => void;
}

/** Each row sees for itself whether it opens a day, so ten years need no grouping pass. */
export const HistoryEntry = memo(function HistoryEntry({
  session,
  above,
  onOpen,
}: HistoryEntryProps): ReactElement {
  const { t, format, say } = useWords();
  const player = usePlayer(session.playerId);
  const opensDay = !above || !isSameDay(above.startedAt, session.startedAt);
  return (
    <View className="gap-2 pb-2">
      {opensDay && (
        <Text role="heading" aria-level={2} variant="strong" className="pt-2">
          {say.day(session.startedAt)}
        </Text>
      )}
      <ResultRow
        session={session}
        title={say.player(player)}
        subtitle={dotted(
          format.time(session.startedAt),
          t(`scorer.${session.scorerType}.name`),
          say.duration(session),
        )}
        onOpen={onOpen}
        testID="session-row"
      />
    </View>
  );
});
