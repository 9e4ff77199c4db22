import type { ReactElement } from 'react';

import { sideLook } from '@/components/live/side-looks';
import { PlayerSheet } from '@/components/players/PlayerSheet';
import { MoreMenu, type MenuItem } from '@/components/shared/MoreMenu';
import { useActivePlayers, usePlayer } from '@/hooks/usePlayers';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { Bout } from '@/rules/bout';

/** Until a bout is saved, anyone can put its names right. */
export function NameMenu({ bout, side }: { bout: Bout; side: number }): ReactElement {
  const { t, say } = useWords();
  const { live } = useServices();
  const player = usePlayer(bout.sides[side]?.playerId);
  const other = bout.sides[1 - side];
  const candidates = useActivePlayers().filter(({ id }) => id !== other?.playerId);

  const items: MenuItem[] = [
    {
      id: 'correct-name',
      icon: 'edit',
      label: t('results.correctName'),
      dialog: (close) => (
        <PlayerSheet
          title={t('results.correctName')}
          players={candidates}
          current={player}
          onChoose={({ id }) => {
            live.reassign(side, id);
            close();
          }}
          onClose={close}
        />
      ),
    },
  ];
  if (other) {
    const onPress = (): void => live.reassign(side, other.playerId);
    items.push({
      id: 'exchange-names',
      icon: 'swap-horiz',
      label: t('results.exchangeNames'),
      onPress,
    });
  }

  return (
    <MoreMenu
      title={say.player(player)}
      items={items}
      testID={other && `more${sideLook(side).suffix}`}
    />
  );
}
