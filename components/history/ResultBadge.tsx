import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useWords } from '@/hooks/useWords';
import { metricOf, resultOf, type Metric, type Session } from '@/rules/session';

interface ResultBadgeProps {
  session: Session;
  /** By default, that of the session's mode. */
  metric?: Metric;
}

export function ResultBadge({
  session,
  metric = metricOf(session),
}: ResultBadgeProps): ReactElement {
  const { say } = useWords();
  return <Badge label={say.result(session.scorerType, metric, resultOf(session, metric))} />;
}
