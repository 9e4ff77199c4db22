import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextRoom } from '@/components/layout/TextRoom';
import { Figure } from '@/components/shared/Figure';
import { cardStyle } from '@/components/ui/Card';
import { useWords } from '@/hooks/useWords';
import { TREND_FIGURES, type Trend } from '@/rules/claims';
import type { Metric } from '@/rules/session';

export function TrendFigures({ trend, metric }: { trend: Trend; metric: Metric }): ReactElement {
  const { t, say } = useWords();
  return (
    <View className="flex-row flex-wrap gap-2">
      {TREND_FIGURES.map((figure) => (
        <TextRoom key={figure} atLeast={metric === 'ratio' ? 100 : 72}>
          <Figure
            label={t(`progress.${figure}`)}
            size="heading"
            testID={`trend-${figure}`}
            className={cardStyle({ className: 'py-2 pl-3' })}
          >
            {say.value(metric, trend[figure]?.value)}
          </Figure>
        </TextRoom>
      ))}
    </View>
  );
}
