import type { ReactElement } from 'react';

import { CardRow } from '@/components/shared/CardRow';
import { dotted } from '@/components/shared/dotted';
import { Pill } from '@/components/ui/Pill';
import { useWords } from '@/hooks/useWords';
import { metricOf, resultOf, type Metric } from '@/rules/comparison';
import { endedEarly, type Session } from '@/rules/session';

interface ResultRowProps {
  session: Session;
  title: string;
  subtitle: string;
  /** By default, the mode's own figure. */
  metric?: Metric;
  comparable?: boolean;
  settingsChanged?: boolean;
  onOpen: (id: string) => void;
  testID: string;
}

/** A saved session in a list, its result in the pill. */
export function ResultRow({
  session,
  metric = metricOf(session),
  comparable = true,
  settingsChanged,
  onOpen,
  ...row
}: ResultRowProps): ReactElement {
  const { t, format, say } = useWords();
  return (
    <CardRow
      {...row}
      flag={dotted(
        !comparable && t('progress.notComparable'),
        endedEarly(session) && t('results.endedAt', { time: format.clock(session.elapsedSec) }),
        settingsChanged && t('progress.settingsChanged'),
      )}
      trailing={
        <Pill
          tone={comparable ? 'primary' : 'muted'}
          label={say.result(session.scorerType, metric, resultOf(session, metric))}
        />
      }
      onPress={() => onOpen(session.id)}
    />
  );
}
