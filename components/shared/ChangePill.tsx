import type { ReactElement } from 'react';

import { Pill } from '@/components/ui/Pill';
import { useWords } from '@/hooks/useWords';
import type { Metric } from '@/rules/comparison';

interface ChangePillProps {
  metric: Metric;
  change: number;
  since: 'first' | 'last';
}

export function ChangePill({ metric, change, since }: ChangePillProps): ReactElement {
  const { t, say } = useWords();
  const label =
    change === 0
      ? t(`change.same.${since}`)
      : t(`change.since.${since}`, { change: say.change(metric, change) });
  return <Pill label={label} tone={change > 0 ? 'primary' : 'muted'} />;
}
