import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Hint } from '@/components/ui/Text';
import { variants } from '@/components/ui/variants';
import { useWords } from '@/hooks/useWords';
import type { Impact } from '@/rules/impacts';
import { scoreParts } from '@/rules/score-parts';
import type { ZoneConfig } from '@/rules/zones';

const partStyle = variants({
  base: 'h-2',
  variants: {
    outcome: {
      inZone: 'bg-sage',
      won: 'bg-sage',
      elsewhere: 'bg-primary',
      lost: 'bg-clay',
      out: 'bg-clay',
    },
  },
});

interface ScoreBarProps {
  config: ZoneConfig;
  impacts: readonly Impact[];
}

/** "11 in the zone × 3, 16 elsewhere, 3 out", as a bar and in words. */
export function ScoreBar({ config, impacts }: ScoreBarProps): ReactNode {
  const { t } = useWords();
  const parts = scoreParts(config, impacts);
  if (parts.length === 0) return null;
  return (
    <View className="gap-1">
      <View className="flex-row gap-0.5 overflow-hidden rounded-full">
        {parts.map(({ outcome, count }, index) => (
          <View key={index} className={partStyle({ outcome })} style={{ flexGrow: count }} />
        ))}
      </View>
      <View testID="score-parts" className="flex-row flex-wrap justify-between gap-x-3">
        {parts.map(({ outcome, count, bonus }, index) => (
          <Hint key={index} size="caption">
            {t(`results.part.${outcome}`, { count, bonus })}
          </Hint>
        ))}
      </View>
    </View>
  );
}
