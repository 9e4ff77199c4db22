import { useBout } from '@/hooks/useBout';
import { useWords } from '@/hooks/useWords';
import { ballsOf } from '@/rules/bout';
import { ratioCounts, scoreOf, tallyOf, type Tally } from '@/rules/tally';

// Each is a bare string that follows one side's tally, so that a tap redraws nothing around it.

interface ReadingProps {
  side: number;
}

function useReading(side: number, read: (tally: Tally) => string): string {
  const scorer = useBout(({ scorerType }) => scorerType);
  const balls = useBout((bout) => bout.balls);
  return scorer && balls ? read(tallyOf(scorer, ballsOf({ balls }, side))) : '';
}

export function ScoreReading({ side }: ReadingProps): string {
  const { format } = useWords();
  return useReading(side, (tally) => format.number(scoreOf(tally)));
}

export function BonusReading({ side }: ReadingProps): string {
  const { say } = useWords();
  return useReading(side, ({ bonusScore }) => say.points(bonusScore));
}

export function RatioReading({ side }: ReadingProps): string {
  const { format } = useWords();
  return useReading(side, ({ ratio }) => format.ratio(ratio));
}

export function CountsReading({ side }: ReadingProps): string {
  const { t } = useWords();
  return useReading(side, (tally) => t('figure.outOf', { ...ratioCounts(tally) }));
}
