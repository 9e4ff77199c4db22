import { memo, type ReactElement, type ReactNode } from 'react';

import { Columns } from '@/components/layout/Columns';
import { Later } from '@/components/layout/Later';
import { Notice } from '@/components/shared/Notice';
import type { LoadedImpacts } from '@/hooks/useImpacts';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import type { Session } from '@/rules/session';

import { Headline } from './Headline';
import { InWords } from './InWords';
import { KindTotals } from './KindTotals';
import { Misses } from './Misses';
import { ResultMap } from './ResultMap';

interface SessionReportProps {
  session: Session;
  impacts: LoadedImpacts;
  /** What can be done with the session. */
  children?: ReactNode;
}

export const SessionReport = memo(function SessionReport({
  session,
  impacts: loaded,
  children,
}: SessionReportProps): ReactElement {
  const { t } = useWords();
  const { wide } = useScreenShape();
  const impacts = loaded === 'unreadable' ? undefined : loaded;
  const map = impacts ? (
    <ResultMap session={session} impacts={impacts} />
  ) : (
    <Notice tone="error" message={t('results.ballsUnreadable')} />
  );

  return (
    <Columns
      first={
        <>
          <Headline session={session} />
          {impacts && <InWords scorer={session.scorerType} impacts={impacts} />}
          {!wide && map}
          <Later>
            <KindTotals session={session} impacts={impacts} />
            <Misses placement={session.placement} />
            {children}
          </Later>
        </>
      }
      second={wide && map}
    />
  );
});
