import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import type { ScorerType } from '@/rules/scorers';
import { ratioCounts, scoreOf, tallyOf, type Tally } from '@/rules/tally';

import { LiveClock } from './LiveClock';
import { Readout } from './Readout';

interface ReadingProps {
  scorer: ScorerType;
  of: (tally: Tally) => string;
}

/** A bare string that follows the tally, so that a tap redraws nothing around it. */
function Reading({ scorer, of }: ReadingProps): string {
  return of(tallyOf(scorer, useOpenSession(({ impacts }) => impacts) ?? []));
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
    const tight = short || (!wide && fraction.total >= 100);
    return tight ? t('figure.outOf', { ...fraction }) : say.counts(scorer, fraction);
  }

  return (
    <View className={`gap-2 ${oneRow ? 'flex-row' : ''}`}>
      <LiveClock size={short ? 36 : clockSize} />
      <View className={`gap-2 ${stacked ? '' : 'flex-row'} ${oneRow ? 'flex-1' : ''}`}>
        <View className={`${card} ${stacked ? '' : 'flex-[2]'}`}>
          <Text variant={note} tone="muted" numberOfLines={1}>
            {t(scorer === 'smash' ? 'figure.smashes' : 'live.score')}
          </Text>
          <Readout variant={figure} testID="score">
            <Reading scorer={scorer} of={(tally) => format.number(scoreOf(tally))} />
          </Readout>
          {scorer === 'smash' && (
            <Readout variant={note} tone="muted">
              <Reading scorer={scorer} of={({ bonusScore }) => say.points(bonusScore)} />
            </Readout>
          )}
        </View>
        <View className={`${card} ${stacked ? '' : 'flex-[3]'}`}>
          <Text variant={note} tone="muted">
            {t('figure.ratio')}
          </Text>
          <Readout variant={figure} testID="ratio">
            <Reading scorer={scorer} of={({ ratio }) => format.ratio(ratio)} />
          </Readout>
          <Readout variant={note} tone="muted">
            <Reading scorer={scorer} of={counts} />
          </Readout>
        </View>
      </View>
    </View>
  );
}
