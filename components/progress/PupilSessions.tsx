import { useState, type ReactElement } from 'react';

import { ResultBadge } from '@/components/history/ResultBadge';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { ShowMore } from '@/components/shared/ShowMore';
import { Sheet } from '@/components/ui/Sheet';
import { useAgainst } from '@/hooks/useOpponentName';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { ProgressPoint } from '@/rules/progress';
import { endedEarly } from '@/rules/session';

import { PlacementSummary } from './PlacementSummary';
import type { ChartData } from './ProgressChart';

interface PupilSessionsProps extends ChartData {
  onOpen: (id: string) => void;
}

function PointRow({
  point: { session, onLine, settingsChanged },
  metric,
  leftOut,
  onOpen,
}: PupilSessionsProps & { point: ProgressPoint }): ReactElement {
  const { t, say } = useWords();
  const exclusion = leftOut.get(session);
  return (
    <Row
      title={say.moment(session.startedAt)}
      subtitle={joinDetails(
        say.length(session.limit),
        useAgainst(session),
        endedEarly(session) && say.timePlayed(session),
      )}
      flag={joinDetails(
        !onLine && t('progress.notComparable'),
        exclusion && t('progress.notCounted', { reason: t(`progress.exclusion.${exclusion}`) }),
        settingsChanged && exclusion !== 'otherSettings' && t('progress.settingsChanged'),
      )}
      trailing={<ResultBadge session={session} metric={metric} />}
      onPress={() => onOpen(session.id)}
      testID="progress-row"
    />
  );
}

/** The chart's sessions, latest first. The grid of the line's balls is a touch away. */
export function PupilSessions(props: PupilSessionsProps): ReactElement {
  const { t } = useWords();
  const [showingGrid, setShowingGrid] = useState(false);
  const { points } = props;
  return (
    <Section
      title={t('progress.sessions')}
      link={{
        label: t('results.map'),
        onPress: () => setShowingGrid(true),
        testID: 'show-placement',
      }}
    >
      <ShowMore items={[...points].reverse()} step={6}>
        {(shown) => (
          <RowGroup>
            {shown.map((point) => (
              <PointRow key={point.session.id} point={point} {...props} />
            ))}
          </RowGroup>
        )}
      </ShowMore>
      {showingGrid && (
        <Sheet title={t('results.map')} onClose={() => setShowingGrid(false)}>
          <PlacementSummary
            sessions={points.flatMap(({ session, onLine }) => (onLine ? session : []))}
          />
        </Sheet>
      )}
    </Section>
  );
}
