import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/shared/Figure';
import { Card } from '@/components/ui/Card';
import { Hint, Overline, Strong } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { Impact } from '@/rules/impacts';
import { SCORERS } from '@/rules/scorers';
import { metricOf, resultOf, type Metric, type Session } from '@/rules/session';
import { ratioCounts } from '@/rules/tally';

import { Claims } from './Claims';
import { ScoreBar } from './ScoreBar';

export interface ReportProps {
  session: Session;
  /** None while they are being read, or if they cannot be. */
  impacts?: readonly Impact[];
}

interface ScoreCardProps extends ReportProps {
  testSuffix?: string;
  children?: ReactNode;
}

/** The figure that the mode asks for, the other one, and how they are made. */
export function ScoreCard({
  session,
  impacts,
  testSuffix = '',
  children,
}: ScoreCardProps): ReactElement {
  const { t, say } = useWords();
  const { scorerType } = session;
  const main = metricOf(session);
  const other = main === 'ratio' ? 'score' : 'ratio';
  const labelOf = (metric: Metric): string =>
    joinDetails(
      say.metric(scorerType, metric),
      metric === 'ratio' && t('figure.outOf', { ...ratioCounts(session) }),
    );

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-end justify-between gap-x-2">
        <View>
          <Overline>{labelOf(main)}</Overline>
          <Strong size="hero" testID={`result-${main}${testSuffix}`}>
            {say.value(main, resultOf(session, main))}
          </Strong>
        </View>
        <Figure
          label={labelOf(other)}
          size="title"
          testID={`result-${other}${testSuffix}`}
          className="items-end pb-1"
        >
          {say.value(other, resultOf(session, other))}
        </Figure>
      </View>
      {impacts && <ScoreBar config={session.configSnapshot} impacts={impacts} />}
      {SCORERS[scorerType].headline === 'count' && (
        <Hint testID={`result-bonus${testSuffix}`}>
          {joinDetails(t('figure.bonus'), say.points(session.bonusScore))}
        </Hint>
      )}
      <Claims session={session} />
      {children}
    </Card>
  );
}
