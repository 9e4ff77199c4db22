import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Columns } from '@/components/layout/Columns';
import { ChangeBadge } from '@/components/shared/ChangeBadge';
import { EmptyMessage } from '@/components/shared/EmptyMessage';
import { PlayButton } from '@/components/shared/PlayButton';
import { Card } from '@/components/ui/Card';
import { useReference } from '@/hooks/useReference';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { trendOf } from '@/rules/claims';
import { classOf } from '@/rules/class-names';
import type { Player } from '@/rules/players';
import { chosenLine, linesOf, pointsOf } from '@/rules/progress';
import type { ScorerType } from '@/rules/scorers';
import { hasBalls } from '@/rules/tally';

import { ChartLegend } from './ChartLegend';
import { LinePicker } from './LinePicker';
import { ProgressChart } from './ProgressChart';
import { PupilSessions } from './PupilSessions';
import { TrendFigures } from './TrendFigures';

interface PupilLineProps {
  player: Player;
  scorer: ScorerType;
  lineKey?: string;
  onChooseLine: (key: string) => void;
  onOpenSession: (id: string) => void;
  onPlay: () => void;
}

/** One pupil at one scorer: the chart, what can be claimed from it, and its sessions. */
export function PupilLine({
  player,
  scorer,
  lineKey,
  onChooseLine,
  onOpenSession,
  onPlay,
}: PupilLineProps): ReactElement {
  const { t } = useWords();
  const sessions = useSessions({ playerId: player.id, scorer });
  const reference = useReference(classOf(player), scorer);
  const lines = linesOf(sessions);
  const line = chosenLine(lines, lineKey);

  if (!line) {
    return (
      <EmptyMessage
        icon="show-chart"
        title={t('progress.noSessions.title')}
        message={t('progress.noSessions.message')}
      >
        {!player.deleted && <PlayButton onPress={onPlay} />}
      </EmptyMessage>
    );
  }

  const { metric } = line;
  const trend = trendOf(line.sessions, metric, reference);
  const data = { points: pointsOf(sessions, line), metric, leftOut: trend.leftOut };
  const chart = (
    <>
      <Card className="gap-1 pt-0">
        <View className="flex-row flex-wrap items-center justify-between">
          <LinePicker scorer={scorer} lines={lines} chosen={line} onChoose={onChooseLine} />
          {trend.change !== undefined && (
            <ChangeBadge metric={metric} change={trend.change} since={trend.first?.session} />
          )}
        </View>
        <ProgressChart {...data} onOpen={onOpenSession} />
        <ChartLegend {...data} />
      </Card>
      {trend.best && line.sessions.filter(hasBalls).length > 1 && (
        <TrendFigures trend={trend} metric={metric} />
      )}
    </>
  );
  return <Columns first={chart} second={<PupilSessions {...data} onOpen={onOpenSession} />} />;
}
