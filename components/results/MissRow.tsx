import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';

import { MarkIcon } from '@/components/table/MarkIcon';
import { Hint, Strong } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { MISS_PARTS, type Misses } from '@/rules/misses';
import { sum } from '@/rules/numbers';
import { SCORERS, type ScorerType } from '@/rules/scorers';

/** The misses, and those of their parts that are above zero. */
export function MissRow({ scorer, misses }: { scorer: ScorerType; misses: Misses }): ReactElement {
  const { t } = useWords();
  const { missKind } = SCORERS[scorer];
  return (
    <View
      testID={`total-${missKind}`}
      className="min-h-14 flex-row items-center gap-3 bg-card px-3 py-1.5"
    >
      <MarkIcon kind={missKind} />
      <View className="flex-1">
        <Strong size="small">
          {t(`kind.${missKind}.total`)} ·{' '}
          <NativeText testID="miss-total">{sum(Object.values(misses))}</NativeText>
        </Strong>
        <View className="flex-row flex-wrap gap-x-3">
          {MISS_PARTS.filter((part) => misses[part]).map((part) => (
            <Hint key={part} size="caption" testID={`miss-${part}`} className="shrink">
              {t(`results.miss.${part}`, { count: misses[part] })}
            </Hint>
          ))}
        </View>
      </View>
    </View>
  );
}
