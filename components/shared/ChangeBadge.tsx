import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useWords } from '@/hooks/useWords';
import type { Metric, Session } from '@/rules/session';

interface ChangeBadgeProps {
  metric: Metric;
  change: number;
  /** The session that the change is measured from, unless that is simply the last one. */
  since?: Session;
}

export function ChangeBadge({ metric, change, since }: ChangeBadgeProps): ReactElement {
  const { t, say } = useWords();
  const label = t(`change.${change === 0 ? 'same' : 'moved'}.${since ? 'since' : 'last'}`, {
    change: say.change(metric, change),
    when: since && say.when(since.startedAt),
  });
  return <Badge label={label} look={change > 0 ? 'sage' : 'muted'} testID="change" />;
}
