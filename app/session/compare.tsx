import type { ReactNode } from 'react';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { OtherSessions } from '@/components/compare/OtherSessions';
import { SideBySide } from '@/components/compare/SideBySide';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { useLeaveWhenGone } from '@/hooks/useLeaveWhenGone';
import { useSession, useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';

export function CompareScreen({
  route: { params },
  navigation,
}: StackScreen<'Compare'>): ReactNode {
  const { t } = useWords();
  const session = useSession(params.id);
  const [earlier, later] = useSessions({ scorer: session?.scorerType }).filter(
    ({ id }) => id === params.id || id === params.other,
  );
  const justDeleted = useLeaveWhenGone(session !== undefined);
  if (!session) return !justDeleted && <NotFound />;

  const choose = (id?: string): void => navigation.setParams({ other: id });
  return (
    <Screen
      title={t('compare.title')}
      subtitle={t(`scorer.${session.scorerType}.name`)}
      onBack={navigation.goBack}
    >
      {earlier && later ? (
        <ScrollBody>
          <SideBySide earlier={earlier} later={later} />
          <Button
            label={t('compare.chooseAnother')}
            onPress={() => choose()}
            className="self-center"
          />
        </ScrollBody>
      ) : (
        <OtherSessions session={session} onChoose={choose} />
      )}
    </Screen>
  );
}
