import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/shared/Figure';
import { cardStyle } from '@/components/ui/Card';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { SCORERS, type ScorerType } from '@/rules/scorers';

import { LimitBar, LiveClock } from './LiveClock';
import { BonusReading, CountsReading, RatioReading, ScoreReading } from './Readings';

const SIZES = {
  small: { clock: 'title', score: 'heading', ratio: 'heading' },
  medium: { clock: 'figure', score: 'title', ratio: 'title' },
  large: { clock: 'display', score: 'display', ratio: 'hero' },
} as const;

/** One player's clock, score and ratio. Beside a tablet's table, they stack to fill the height. */
export function Scoreboard({ scorer }: { scorer: ScorerType }): ReactElement {
  const { t } = useWords();
  const { narrow, flat, tablet, wide, landscape } = useScreenShape();
  const onPhone = narrow || (flat && !wide) ? SIZES.small : SIZES.medium;
  const sizes = tablet && wide ? SIZES.large : onPhone;
  const stacked = tablet && landscape;
  const countLabel = (
    <>
      {t('figure.count')} · <BonusReading side={0} />
    </>
  );

  return (
    <View
      className={cardStyle({ className: `mx-3 gap-1 px-2.5 pb-2 pt-1 ${stacked ? 'flex-1' : ''}` })}
    >
      <View
        className={
          stacked ? 'flex-1 items-center justify-evenly' : 'flex-row items-center justify-between'
        }
      >
        <LiveClock size={sizes.clock} />
        <Figure
          label={SCORERS[scorer].headline === 'count' ? countLabel : t('live.score')}
          size={sizes.score}
          testID="score"
          className="items-center"
        >
          <ScoreReading side={0} />
        </Figure>
        <Figure
          label={
            <>
              {t('figure.ratio')} · <CountsReading side={0} />
            </>
          }
          size={sizes.ratio}
          testID="ratio"
          className={stacked ? 'items-center' : 'min-w-[34%] items-end'}
        >
          <RatioReading side={0} />
        </Figure>
      </View>
      <LimitBar />
    </View>
  );
}
