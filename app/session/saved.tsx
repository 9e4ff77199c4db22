import type { ReactElement, ReactNode } from 'react';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { SessionRow } from '@/components/history/SessionRow';
import { Section } from '@/components/layout/Section';
import { SavedSessionMenu } from '@/components/results/SavedSessionMenu';
import { SessionReport } from '@/components/results/SessionReport';
import { LinkRow } from '@/components/shared/LinkRow';
import { Notice } from '@/components/shared/Notice';
import { RowGroup } from '@/components/shared/RowGroup';
import { useImpacts } from '@/hooks/useImpacts';
import { useLeaveWhenGone } from '@/hooks/useLeaveWhenGone';
import { useSession } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import type { Session } from '@/rules/session';

interface SavedResultsProps extends Pick<StackScreen<'SavedSession'>, 'navigation'> {
  session: Session;
}

function SavedResults({ session, navigation }: SavedResultsProps): ReactElement {
  const { t, say } = useWords();
  const { impacts, unreadable } = useImpacts(session);
  const paired = useSession(session.pairedId);
  return (
    <SessionReport
      session={session}
      impacts={impacts}
      playedOn={say.moment(session.startedAt)}
      menu={<SavedSessionMenu session={session} />}
      notices={unreadable && <Notice tone="clay" message={t('results.ballsUnreadable')} />}
      onBack={navigation.goBack}
    >
      {paired && (
        <Section title={t('results.otherSide')}>
          <RowGroup>
            <SessionRow
              session={paired}
              onOpen={(id) => navigation.setParams({ id })}
              testID="paired-session"
            />
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <LinkRow
          title={t('compare.open')}
          onPress={() => navigation.navigate('Compare', { id: session.id })}
          testID="compare"
        />
      </RowGroup>
    </SessionReport>
  );
}

export function SavedSessionScreen({ route, navigation }: StackScreen<'SavedSession'>): ReactNode {
  const session = useSession(route.params.id);
  const justDeleted = useLeaveWhenGone(session !== undefined);
  if (session) return <SavedResults key={session.id} session={session} navigation={navigation} />;
  return !justDeleted && <NotFound />;
}
