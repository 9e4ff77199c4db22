import { useMemo, type ReactElement } from 'react';

import { Picker } from '@/components/shared/Picker';
import { useWords } from '@/hooks/useWords';
import { groupBy } from '@/rules/collections';
import { dayOf, type Day } from '@/rules/days';
import { SESSIONS_POOLED } from '@/rules/marks';
import type { Session } from '@/rules/session';

interface PeriodPickerProps {
  sessions: readonly Session[];
  day: Day | undefined;
  onChoose: (day: Day | undefined) => void;
}

/** Each pupil's last sessions, or one of the days on which the class played. */
export function PeriodPicker({ sessions, day, onChoose }: PeriodPickerProps): ReactElement {
  const { t, say } = useWords();
  const byDay = useMemo(() => groupBy(sessions, ({ startedAt }) => dayOf(startedAt)), [sessions]);
  const playedOn = (option: Day | undefined): Session[] => byDay.get(option ?? '') ?? [];
  return (
    <Picker
      subject="period"
      title={t('marks.period')}
      options={[undefined, ...[...byDay.keys()].reverse()]}
      chosen={day}
      nameOf={(option) => {
        const [first] = playedOn(option);
        return first
          ? say.day(first.startedAt)
          : t('marks.lastSessions', { total: SESSIONS_POOLED });
      }}
      detailOf={(option) =>
        [...new Set(playedOn(option).map(({ scorerType }) => t(`scorer.${scorerType}.name`)))].join(
          ', ',
        )
      }
      onChoose={onChoose}
    />
  );
}
