import type { TFunction } from 'i18next';

import { NO_VALUE, type Formats } from '@/i18n/formats';
import { SCORERS, type ScorerType } from '@/rules/scorers';
import type { Metric } from '@/rules/session';

export interface FigurePhrases {
  metric(scorer: ScorerType, metric: Metric): string;
  value(metric: Metric, value: number | undefined): string;
  points(count: number): string;
  /** A value with its unit: "41 pts", "12 smashes" or "50.0 %". */
  result(scorer: ScorerType, metric: Metric, value: number | undefined): string;
  /** "+7", or "+25 percentage points". */
  change(metric: Metric, change: number): string;
}

export function figurePhrases(t: TFunction, format: Formats): FigurePhrases {
  const points = (count: number): string =>
    t('count.points', { count, value: format.number(count) });
  return {
    metric: (scorer, metric) =>
      t(`figure.${metric === 'ratio' ? metric : SCORERS[scorer].headline}`),
    value(metric, value) {
      if (value === undefined) return NO_VALUE;
      return metric === 'ratio' ? format.ratio(value) : format.number(value);
    },
    points,
    result(scorer, metric, count) {
      if (metric === 'ratio' || count === undefined) return format.ratio(count);
      return SCORERS[scorer].headline === 'count' ? t('count.smashes', { count }) : points(count);
    },
    change(metric, change) {
      const value = format.signed(change);
      return metric === 'ratio'
        ? t('count.percentagePoints', { count: Math.abs(change), value })
        : value;
    },
  };
}
