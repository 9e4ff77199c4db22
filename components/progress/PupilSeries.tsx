import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ResultRow } from '@/components/history/ResultRow';
import { Columns } from '@/components/layout/Columns';
import { Later } from '@/components/layout/Later';
import { ChangePill } from '@/components/shared/ChangePill';
import { ChipChoice } from '@/components/shared/ChipChoice';
import { dotted } from '@/components/shared/dotted';
import { PlayButton } from '@/components/shared/PlayButton';
import { ShowMore } from '@/components/shared/ShowMore';
import { Signpost } from '@/components/shared/Signpost';
import { Card } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { metricOf, METRICS, type Metric } from '@/rules/comparison';
import { groupsOf, largestGroup, pointsOf, trendOf } from '@/rules/progress';
import type { ScorerType } from '@/rules/scorers';
import { ratioCounts } from '@/rules/tally';

import { ChartLegend } from './ChartLegend';
import { GroupChips } from './GroupChips';
import { ProgressChart } from './ProgressChart';
import { TrendFigures } from './TrendFigures';
import { UnitPlacement } from './UnitPlacement';

interface PupilSeriesProps {
  playerId: string;
  scorer: ScorerType;
  /** By default, the largest. */
  wantedGroup?: string;
  onGroupChange: (key: string) => void;
  onOpenSession: (id: string) => void;
  onPlay: () => void;
}

/** One pupil's sessions of one scorer. */
export function PupilSeries({
  playerId,
  scorer,
  wantedGroup,
  onGroupChange,
  onOpenSession,
  onPlay,
}: PupilSeriesProps): ReactElement {
  const { t, say } = useWords();
  const sessions = [...useSessions({ playerId, scorer })].reverse();
  const [chosenMetric, setMetric] = useState<Metric>();
  const groups = groupsOf(sessions);
  const group = groups.find(({ key }) => key === wantedGroup) ?? largestGroup(groups);

  if (!group) {
    return (
      <Signpost
        icon="show-chart"
        title={t('progress.noSessions.title')}
        message={t('progress.noSessions.message')}
      >
        <PlayButton onPress={onPlay} />
      </Signpost>
    );
  }

  const metric = chosenMetric ?? metricOf(group);
  const points = pointsOf(sessions, group, metric);
  const trend = trendOf(group.sessions, metric);

  return (
    <Columns
      first={
        <>
          <Card className="gap-2">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <View className="max-w-full">
                <Text role="heading" aria-level={2} variant="strong">
                  {say.metric(scorer, metric) + (metric === 'ratio' ? ' (%)' : '')}
                </Text>
                <Hint>{say.format(group)}</Hint>
              </View>
              {trend?.change !== undefined && (
                <ChangePill metric={metric} change={trend.change} since="first" />
              )}
            </View>
            <ProgressChart points={points} metric={metric} onOpen={onOpenSession} />
            <Later>
              <ChartLegend points={points} />
              <ChipChoice
                label={t('progress.metric')}
                options={METRICS}
                chosen={metric}
                nameOf={(option) => say.metric(scorer, option)}
                onChoose={setMetric}
              />
              <GroupChips groups={groups} chosen={group} onChoose={onGroupChange} />
            </Later>
          </Card>
          <Later>
            <TrendFigures trend={trend} metric={metric} sessionCount={sessions.length} />
            <ShowMore items={[...points].reverse()} step={8}>
              {(shown) =>
                shown.map(({ session, comparable, settingsChanged }) => (
                  <ResultRow
                    key={session.id}
                    session={session}
                    title={say.moment(session.startedAt)}
                    subtitle={dotted(
                      say.counts(scorer, ratioCounts(session)),
                      !comparable && say.format(session),
                    )}
                    metric={metric}
                    comparable={comparable}
                    settingsChanged={settingsChanged}
                    onOpen={onOpenSession}
                    testID="progress-row"
                  />
                ))
              }
            </ShowMore>
          </Later>
        </>
      }
      second={
        <Later>
          <UnitPlacement group={group} />
        </Later>
      }
    />
  );
}
