import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD } from '@/components/ui/Card';
import { Text, type TextProps } from '@/components/ui/Text';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import type { ScorerType } from '@/rules/scorers';
import { ratioCounts, scoreOf, tallyOf, type Tally } from '@/rules/tally';

import { LiveClock } from './LiveClock';

/** A text that follows the tally by itself, so that a tap redraws nothing around it. */
function Reading({ of, ...text }: TextProps & { of: (tally: Tally) => string }): ReactElement {
  const reading = useOpenSession(({ scorerType, impacts }) => of(tallyOf(scorerType, impacts)));
  return (
    <Text numberOfLines={1} {...text}>
      {reading}
    </Text>
  );
}

export function Scoreboard({ scorer }: { scorer: ScorerType }): ReactElement {
  const { t, format, say } = useWords();
  const { short, wide, landscape } = useScreenShape();
  const oneRow = short || (wide && !landscape);
  const stacked = landscape && !short;
  const card = `${CARD} ${short ? 'px-2 py-1' : 'px-4 py-2'}`;
  const [figure, note] = short ? (['heading', 'caption'] as const) : (['figure', 'small'] as const);
  const clockSize = wide ? 84 : 60;

  function counts(tally: Tally): string {
    const fraction = ratioCounts(tally);
    return short ? t('figure.outOf', { ...fraction }) : say.counts(scorer, fraction);
  }

  return (
    <View className={`gap-2 ${oneRow ? 'flex-row' : ''}`}>
      <LiveClock size={short ? 36 : clockSize} />
      <View className={`gap-2 ${stacked ? '' : 'flex-row'} ${oneRow ? 'flex-1' : ''}`}>
        <View className={`${card} ${stacked ? '' : 'flex-[2]'}`}>
          <Text variant={note} tone="muted" numberOfLines={1}>
            {t(scorer === 'smash' ? 'figure.smashes' : 'live.score')}
          </Text>
          <Reading variant={figure} of={(tally) => format.number(scoreOf(tally))} testID="score" />
          {scorer === 'smash' && (
            <Reading variant={note} tone="muted" of={({ bonusScore }) => say.points(bonusScore)} />
          )}
        </View>
        <View className={`${card} ${stacked ? '' : 'flex-[3]'}`}>
          <Text variant={note} tone="muted">
            {t('figure.ratio')}
          </Text>
          <Reading variant={figure} of={({ ratio }) => format.ratio(ratio)} testID="ratio" />
          <Reading variant={note} tone="muted" of={counts} />
        </View>
      </View>
    </View>
  );
}
