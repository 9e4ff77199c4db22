import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TextRoom } from '@/components/layout/TextRoom';
import { ChangePill } from '@/components/shared/ChangePill';
import { Figure } from '@/components/shared/Figure';
import { CARD } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Hint } from '@/components/ui/Text';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { metricOf, standingOf } from '@/rules/comparison';
import { endedEarly, type Session } from '@/rules/session';
import { ratioCounts, scoreOf } from '@/rules/tally';

/** The score and the ratio, the mode's own figure first, and how they stand against earlier play. */
export function Headline({ session }: { session: Session }): ReactElement {
  const { t, format, say } = useWords();
  const size = useScreenShape().narrow ? 'title' : 'figure';
  const saved = useSessions();
  const standing = useMemo(() => standingOf(session, saved), [session, saved]);
  const metric = metricOf(session);
  const time = format.clock(session.elapsedSec);
  const card = `${CARD} px-4 py-3`;

  return (
    <>
      <View className={`flex-wrap gap-2 ${metric === 'ratio' ? 'flex-row-reverse' : 'flex-row'}`}>
        <TextRoom atLeast={136} className={card}>
          <Figure
            size={size}
            label={say.metric(session.scorerType, 'score')}
            value={format.number(scoreOf(session))}
            testID="result-score"
          />
          <Hint testID="time-played">
            {t(endedEarly(session) ? 'results.endedAt' : 'results.played', { time })}
          </Hint>
        </TextRoom>
        <TextRoom atLeast={136} className={card}>
          <Figure
            size={size}
            label={t('figure.ratio')}
            value={format.ratio(session.ratio)}
            testID="result-ratio"
          />
          <Hint>{say.counts(session.scorerType, ratioCounts(session))}</Hint>
        </TextRoom>
      </View>
      {standing && (
        <View className="flex-row flex-wrap gap-2">
          <ChangePill metric={metric} change={standing.change} since="last" />
          {standing.personalBest && <Pill tone="inverse" label={t('results.personalBest')} />}
        </View>
      )}
    </>
  );
}
