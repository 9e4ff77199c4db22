import type { ReactElement } from 'react';

import { TextRoom } from '@/components/layout/TextRoom';
import { Hint } from '@/components/ui/Text';
import { useAgainst } from '@/hooks/useOpponentName';
import { usePlayer } from '@/hooks/usePlayers';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { Lineup } from '@/rules/lineup';

/** "Next: Enzo against Éloïse · Manon observes" */
export function NextLineup({ lineup }: { lineup: Lineup }): ReactElement {
  const { t, say } = useWords();
  const { tablet } = useScreenShape();
  const name = `${say.player(usePlayer(lineup.playerId))} ${useAgainst(lineup)}`;
  const observer = usePlayer(lineup.observerId);
  return (
    <TextRoom atLeast={320}>
      <Hint size={tablet ? 'small' : 'caption'} testID="next-lineup">
        {joinDetails(
          t('results.next', { name }),
          observer && t('results.observes', { name: observer.name }),
        )}
      </Hint>
    </TextRoom>
  );
}
