import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { Lineup } from '@/rules/lineup';

interface StartButtonProps {
  sides: readonly Lineup[];
  playerCount: number;
  onPress: () => void;
}

/** Names who will be scored, or says who is missing. */
export function StartButton({ sides, playerCount, onPress }: StartButtonProps): ReactElement {
  const { t, say } = useWords();
  const { players } = useServices();
  const ready = sides.length === playerCount;

  function label(): string {
    if (ready)
      return t('setup.start', {
        name: say.players(sides.map(({ playerId }) => players.find(playerId))),
      });
    if (playerCount === 1) return t('setup.choosePlayer');
    return t(sides.length === 0 ? 'setup.chooseTwo' : 'setup.chooseSecond');
  }

  return (
    <Button
      variant="solid"
      icon={ready ? 'play-arrow' : undefined}
      label={label()}
      disabled={!ready}
      onPress={onPress}
      testID="start"
      className="grow"
    />
  );
}
