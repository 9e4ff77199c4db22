import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Columns } from '@/components/layout/Columns';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Hint, Overline, Strong } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { Thresholds } from '@/rules/levels';
import type { Mark } from '@/rules/marks';
import { SCORERS, type ScorerType } from '@/rules/scorers';
import type { Session } from '@/rules/session';
import { ballCount, hitCount } from '@/rules/tally';

import { MarkLevel } from './LevelBadge';

interface SessionListProps {
  title: string;
  sessions: readonly Session[];
  onOpen: (id: string) => void;
  rowTestID: string;
}

function SessionList({ title, sessions, onOpen, rowTestID }: SessionListProps): ReactNode {
  const { t, say } = useWords();
  return (
    sessions.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {[...sessions].reverse().map((session) => (
            <Row
              key={session.id}
              title={say.moment(session.startedAt)}
              subtitle={joinDetails(say.length(session.limit), say.target(session))}
              trailing={
                <Badge
                  label={t('figure.outOf', { hits: hitCount(session), total: ballCount(session) })}
                />
              }
              onPress={() => onOpen(session.id)}
              testID={rowTestID}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}

interface MarkSessionsProps {
  scorer: ScorerType;
  mark: Mark;
  thresholds?: Thresholds;
  onOpen: (id: string) => void;
}

/** A mark, and the sessions whose balls add up to it. */
export function MarkSessions({
  scorer,
  mark,
  thresholds,
  onOpen,
}: MarkSessionsProps): ReactElement {
  const { t, format } = useWords();
  const summary = (
    <Card className="gap-1">
      <Overline>{t('figure.outOf', { hits: mark.hits, total: mark.total })}</Overline>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Strong size="hero" testID="mark-percent">
          {format.ratio(mark.percent)}
        </Strong>
        <MarkLevel mark={mark} />
      </View>
      <Hint>{t(`marks.meaning.${SCORERS[scorer].hit}`)}</Hint>
      {thresholds && (
        <Hint>
          {t('levels.beginAt', { thresholds: thresholds.map(format.percent).join(' · ') })}
        </Hint>
      )}
    </Card>
  );
  const lists = (
    <>
      <SessionList
        title={t('marks.counted')}
        sessions={mark.sessions}
        onOpen={onOpen}
        rowTestID="counted-row"
      />
      <SessionList
        title={t('marks.notCounted')}
        sessions={mark.strays}
        onOpen={onOpen}
        rowTestID="stray-row"
      />
    </>
  );
  return <Columns first={summary} second={lists} />;
}
