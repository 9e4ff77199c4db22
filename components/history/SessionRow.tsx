import type { ReactElement } from 'react';

import { Row } from '@/components/shared/Row';
import { Avatar } from '@/components/ui/Avatar';
import { useAgainst } from '@/hooks/useOpponentName';
import { usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { endedEarly, type Session } from '@/rules/session';

import { ResultBadge } from './ResultBadge';

interface SessionRowProps {
  session: Session;
  onOpen: (id: string) => void;
  testID: string;
}

/** A session among other pupils' sessions. */
export function SessionRow({ session, onOpen, testID }: SessionRowProps): ReactElement {
  const { t, format, say } = useWords();
  const player = usePlayer(session.playerId);
  return (
    <Row
      leading={<Avatar name={player?.name ?? ''} />}
      title={say.player(player)}
      subtitle={joinDetails(
        format.time(session.startedAt),
        player?.className,
        t(`scorer.${session.scorerType}.name`),
        useAgainst(session),
      )}
      flag={endedEarly(session) ? say.timePlayed(session) : undefined}
      trailing={<ResultBadge session={session} />}
      onPress={() => onOpen(session.id)}
      testID={testID}
    />
  );
}
