import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { SavedReport } from '@/components/results/SavedReport';
import { useSessionSubtitle } from '@/components/results/useSessionSubtitle';
import { useSession } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import type { Session } from '@/rules/session';

function SavedResults({
  session,
  navigation,
}: {
  session: Session;
  navigation: StackScreen<'SavedSession'>['navigation'];
}): ReactElement {
  const { t, say } = useWords();
  const subtitle = `${useSessionSubtitle(session)} · ${say.moment(session.startedAt)}`;
  return (
    <Screen title={t('results.title')} subtitle={subtitle} onBack={navigation.goBack}>
      <ScrollBody>
        <SavedReport
          session={session}
          onCompare={() => navigation.navigate('Compare', { id: session.id })}
        />
      </ScrollBody>
    </Screen>
  );
}

export function SavedSessionScreen({ route, navigation }: StackScreen<'SavedSession'>): ReactNode {
  const session = useSession(route.params.id);
  const [existed] = useState(session !== undefined);
  const justDeleted = existed && !session;

  useEffect(() => {
    if (justDeleted) navigation.goBack();
  }, [justDeleted, navigation]);

  if (session) return <SavedResults key={session.id} session={session} navigation={navigation} />;
  return !justDeleted && <NotFound />;
}
