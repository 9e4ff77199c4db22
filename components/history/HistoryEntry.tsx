import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement } from 'react';

import { RowGroupSlice } from '@/components/shared/RowGroup';
import { Overline } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import type { Session } from '@/rules/session';

import { SessionRow } from './SessionRow';

interface HistoryEntryProps {
  session: Session;
  above?: Session;
  below?: Session;
  onOpen: (id: string) => void;
}

/** A session in its day's card, under the day's name if it comes first. */
export const HistoryEntry = memo(function HistoryEntry({
  session,
  above,
  below,
  onOpen,
}: HistoryEntryProps): ReactElement {
  const { say } = useWords();
  const isOtherDay = (other?: Session): boolean =>
    !other || !isSameDay(other.startedAt, session.startedAt);
  const first = isOtherDay(above);
  return (
    <>
      {first && (
        <Overline role="heading" aria-level={2} className="pb-2 pt-4">
          {say.day(session.startedAt)}
        </Overline>
      )}
      <RowGroupSlice first={first} last={isOtherDay(below)}>
        <SessionRow session={session} onOpen={onOpen} testID="session-row" />
      </RowGroupSlice>
    </>
  );
});
