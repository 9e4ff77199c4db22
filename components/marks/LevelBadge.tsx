import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { LEVELS, MIN_BALLS_FOR_LEVEL, type Level } from '@/rules/levels';
import type { Mark } from '@/rules/marks';

const LOOKS = {
  insufficient: 'solidClay',
  fragile: 'clay',
  satisfactory: 'sage',
  veryGood: 'solidSage',
} as const;

function LevelBadge({ level, brief }: { level: Level; brief?: boolean }): ReactElement {
  const { t } = useWords();
  const label = joinDetails(String(LEVELS.indexOf(level) + 1), !brief && t(`levels.name.${level}`));
  return <Badge look={LOOKS[level]} label={label} />;
}

/** A mark's level, or its number of balls while they are too few for one. */
export function MarkLevel({
  mark: { level, total },
  brief,
}: {
  mark: Mark;
  brief?: boolean;
}): ReactNode {
  const { t } = useWords();
  if (level) return <LevelBadge level={level} brief={brief} />;
  return (
    total > 0 &&
    total < MIN_BALLS_FOR_LEVEL && <Hint size="caption">{t('count.balls', { count: total })}</Hint>
  );
}

/** Names the levels, for a sheet that has room for their numbers only. */
export function LevelLegend(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {LEVELS.map((level) => (
        <LevelBadge key={level} level={level} />
      ))}
    </View>
  );
}
