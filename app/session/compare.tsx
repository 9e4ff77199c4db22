import type { ReactElement } from 'react';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { OtherSessions } from '@/components/results/OtherSessions';
import { SideBySide } from '@/components/results/SideBySide';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { inDateOrder } from '@/rules/session';

export function CompareScreen({
  route: { params },
  navigation,
}: StackScreen<'Compare'>): ReactElement {
  const { t } = useWords();
  const session = useSession(params.id);
  const other = useSession(params.other);
  if (!session) return <NotFound />;

  const paired = other !== session && other?.scorerType === session.scorerType;
  const [earlier, later] = paired ? inDateOrder([session, other]) : [];
  const choose = (id?: string): void => navigation.setParams({ other: id });

  return (
    <Screen
      title={t('compare.title')}
      subtitle={t(`scorer.${session.scorerType}.name`)}
      onBack={navigation.goBack}
    >
      {earlier && later ? (
        <ScrollBody reading>
          <SideBySide earlier={earlier} later={later} />
          <Button label={t('compare.chooseAnother')} onPress={() => choose()} />
        </ScrollBody>
      ) : (
        <OtherSessions session={session} onChoose={choose} />
      )}
    </Screen>
  );
}
