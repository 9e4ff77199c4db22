import type { ReactNode } from 'react';

import { SessionRow } from '@/components/history/SessionRow';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/shared/RowGroup';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { dayOf, startedOn } from '@/rules/days';

const MOST_SHOWN = 4;

interface LatestSessionsProps {
  onOpen: (id: string) => void;
  onSeeAll: () => void;
}

/** The last few sessions of the latest day of play. */
export function LatestSessions({ onOpen, onSeeAll }: LatestSessionsProps): ReactNode {
  const { t, say } = useWords();
  const recent = useSessions().slice(-MOST_SHOWN).reverse();
  const lastPlayed = recent[0]?.startedAt;
  return (
    lastPlayed && (
      <Section
        title={say.day(lastPlayed)}
        link={{ label: t('action.seeAll'), onPress: onSeeAll, testID: 'see-all' }}
      >
        <RowGroup>
          {startedOn(dayOf(lastPlayed), recent).map((session) => (
            <SessionRow key={session.id} session={session} onOpen={onOpen} testID="latest-row" />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
