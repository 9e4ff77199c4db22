import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/shared/Figure';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import type { Metric } from '@/rules/comparison';
import { TREND_FIGURES, type Trend } from '@/rules/progress';

interface TrendFiguresProps {
  trend?: Trend;
  metric: Metric;
  sessionCount: number;
}

export function TrendFigures({ trend, metric, sessionCount }: TrendFiguresProps): ReactElement {
  const { t, say } = useWords();
  const leftOut = sessionCount - (trend?.values.length ?? 0);
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        {TREND_FIGURES.map((figure) => (
          <View key={figure} className="grow">
            <Figure
              label={t(`progress.${figure}`)}
              value={say.value(metric, trend?.[figure])}
              testID={`trend-${figure}`}
            />
          </View>
        ))}
      </View>
      {leftOut > 0 && <Hint>{t(`progress.leftOut.${metric}`, { count: leftOut })}</Hint>}
    </Card>
  );
}
