import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useImpacts } from '@/hooks/useImpacts';
import { useWords } from '@/hooks/useWords';
import type { Session } from '@/rules/session';

import { Corrections } from './Corrections';
import { SessionReport } from './SessionReport';

/** Waits for the balls, so that the report is drawn once and nothing in it moves. */
export function SavedReport({
  session,
  onCompare,
}: {
  session: Session;
  onCompare: () => void;
}): ReactNode {
  const { t } = useWords();
  const impacts = useImpacts(session);
  return (
    impacts && (
      <SessionReport session={session} impacts={impacts}>
        <Button
          variant="solid"
          icon="compare"
          label={t('compare.open')}
          onPress={onCompare}
          testID="compare"
        />
        <Corrections session={session} />
      </SessionReport>
    )
  );
}
