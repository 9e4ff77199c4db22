import type { ReactElement } from 'react';

import { Grid } from '@/components/layout/Grid';
import { Section } from '@/components/layout/Section';
import { CardRow } from '@/components/shared/CardRow';
import { dotted } from '@/components/shared/dotted';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Hint } from '@/components/ui/Text';
import { usePlayer } from '@/hooks/usePlayers';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import type { Session } from '@/rules/session';

function LatestRow({ session, onPress }: { session: Session; onPress: () => void }): ReactElement {
  const { t, say } = useWords();
  const player = usePlayer(session.playerId);
  return (
    <CardRow
      title={say.player(player)}
      subtitle={dotted(t(`scorer.${session.scorerType}.name`), say.moment(session.startedAt))}
      trailing={<Icon name="chevron-right" />}
      onPress={onPress}
      testID="latest-row"
    />
  );
}

/** Without results, since the whole class sees Home. */
export function LatestSessions({ onOpen }: { onOpen: (id: string) => void }): ReactElement {
  const { t } = useWords();
  const { wide } = useScreenShape();
  const latest = useSessions().slice(0, wide ? 6 : 3);
  return (
    <Section title={t('home.latest')}>
      {latest.length === 0 && (
        <Card>
          <Hint>{t('home.noSessions')}</Hint>
        </Card>
      )}
      <Grid columns={wide ? 2 : 1}>
        {latest.map((session) => (
          <LatestRow key={session.id} session={session} onPress={() => onOpen(session.id)} />
        ))}
      </Grid>
    </Section>
  );
}
