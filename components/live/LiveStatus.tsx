import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Strong } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/TextScale';
import { fontSizes } from '@/constants/fonts';
import { useBout } from '@/hooks/useBout';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { scoresBoth, type Bout, type LoggedBall } from '@/rules/bout';
import { awaitsVerdict, ballToName } from '@/rules/recording';

interface LiveStatusProps {
  /** When both players are scored, in the order of the sides. */
  names?: readonly string[];
}

function LatestBall({ names }: LiveStatusProps): string {
  const { t } = useWords();

  function describe(bout: Bout): string {
    const { balls, limit } = bout;
    const tell = (ball: LoggedBall): string => {
      const kind = t(awaitsVerdict(bout) ? 'live.wonOrLost' : `kind.${ball.kind}.name`);
      return scoresBoth(bout) ? `${names?.[ball.hitter]}, ${kind}` : kind;
    };
    const [latest, toName] = [balls.at(-1), ballToName(bout)];
    const number =
      limit.kind === 'balls'
        ? t('figure.outOf', { hits: balls.length, total: limit.balls })
        : balls.length;
    if (!latest)
      return limit.kind === 'balls'
        ? t('live.seriesStart', { number })
        : t('count.balls', { count: 0 });
    return t('live.latestBall', {
      number,
      label: joinDetails(tell(latest), toName && toName !== latest && tell(toName)),
    });
  }

  const open = useBout((bout) => bout);
  const status = open ? describe(open) : '';
  // A phone's screen reader ignores aria-live.
  useEffect(() => AccessibilityInfo.announceForAccessibility(status), [status]);
  return status;
}

/** Names the latest ball. Its height is fixed, so that the table never moves under a finger. */
export function LiveStatus({ names }: LiveStatusProps): ReactElement {
  const { tablet, wide } = useScreenShape();
  const asking = useBout(awaitsVerdict);
  const lines = names && !wide ? 2 : 1;
  const oneLineSize = tablet ? 'heading' : 'body';
  const size = lines === 2 ? 'caption' : oneLineSize;
  return (
    <View
      className="justify-center"
      style={{ height: lines * fontSizes[size][1] * useTextScale() }}
    >
      <Strong
        size={size}
        tone={asking ? 'clay' : 'ink'}
        numberOfLines={lines}
        aria-live="polite"
        testID="ball-count"
        className="text-center"
      >
        <LatestBall names={names} />
      </Strong>
    </View>
  );
}
