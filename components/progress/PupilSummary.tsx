import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { TextRoom } from '@/components/layout/TextRoom';
import { dotted } from '@/components/shared/dotted';
import { CARD } from '@/components/ui/Card';
import { Pill, type PillTone } from '@/components/ui/Pill';
import { Hint, Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import type { PupilOverview } from '@/rules/class-overview';
import type { Metric } from '@/rules/comparison';
import {
  masteryOf,
  MIN_BALLS_FOR_LEVEL,
  type Level,
  type Mastery,
  type Thresholds,
} from '@/rules/mastery';
import { TREND_FIGURES } from '@/rules/progress';
import type { ScorerType } from '@/rules/scorers';

import { Sparkline } from './Sparkline';

const LEVEL_TONES: Record<Level, PillTone> = {
  insufficient: 'error',
  fragile: 'warning',
  satisfactory: 'primary',
  veryGood: 'inverse',
};

function MasteryLine({ scorer, mastery }: { scorer: ScorerType; mastery: Mastery }): ReactElement {
  const { t, say } = useWords();
  const { level, misses } = mastery;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Pill
        tone={level ? LEVEL_TONES[level] : 'muted'}
        label={
          level ? t(`mastery.level.${level}`) : t('mastery.tooFew', { min: MIN_BALLS_FOR_LEVEL })
        }
      />
      <Hint className="max-w-full">
        {dotted(
          say.counts(scorer, mastery),
          t(scorer === 'smash' ? 'count.lost' : 'count.outs', { count: misses }),
        )}
      </Hint>
    </View>
  );
}

interface PupilSummaryProps {
  overview: PupilOverview;
  scorer: ScorerType;
  metric: Metric;
  thresholds?: Thresholds;
  onOpen: (playerId: string) => void;
}

export const PupilSummary = memo(function PupilSummary({
  overview,
  scorer,
  metric,
  thresholds,
  onOpen,
}: PupilSummaryProps): ReactElement {
  const { t, say } = useWords();
  const { player, sessions, trend, otherSettings } = overview;
  const leftOut = sessions.length - (trend?.values.length ?? 0);
  const played = sessions.length > 0;

  return (
    <Pressable
      role="button"
      onPress={() => onOpen(player.id)}
      testID="class-row"
      className={`${CARD} mb-2 min-h-12 justify-center gap-1 px-4 py-2.5 active:bg-background-100`}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <TextRoom atLeast={112}>
          <Text variant="strong" className="text-left">
            {player.name}
          </Text>
          {played && (
            <Hint>
              {dotted(
                t('count.sessions', { count: sessions.length }),
                leftOut > 0 && t('classView.notInTrend', { sessions: leftOut }),
              )}
            </Hint>
          )}
        </TextRoom>
        {!played && <Pill tone="warning" label={t('classView.notScored')} />}
        {trend?.change !== undefined && (
          <>
            <Sparkline values={trend.values} />
            <Pill
              tone={trend.change > 0 ? 'primary' : 'muted'}
              label={say.change(metric, trend.change)}
            />
          </>
        )}
      </View>
      {trend && (
        <View className="flex-row flex-wrap gap-x-3">
          {TREND_FIGURES.map((figure) => (
            <Hint key={figure}>
              {t(`progress.${figure}`)}{' '}
              <Text variant="label">{say.value(metric, trend[figure])}</Text>
            </Hint>
          ))}
        </View>
      )}
      {otherSettings && <Hint tone="warning">{t('classView.otherSettings')}</Hint>}
      {played && thresholds && (
        <MasteryLine scorer={scorer} mastery={masteryOf(sessions, thresholds)} />
      )}
    </Pressable>
  );
});
