import { memo, type ReactElement } from 'react';

import { Confirmation } from '@/components/shared/Confirmation';
import { MoreMenu, type MenuItem } from '@/components/shared/MoreMenu';
import { Row } from '@/components/shared/Row';
import { Avatar } from '@/components/ui/Avatar';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { Player } from '@/rules/players';

import { PlayerForm } from './PlayerForm';

interface RosterRowProps {
  player: Player;
  sessionCount: number;
  onOpen: (player: Player) => void;
}

export const RosterRow = memo(function RosterRow({
  player,
  sessionCount,
  onOpen,
}: RosterRowProps): ReactElement {
  const { t } = useWords();
  const { players } = useServices();
  const { name } = player;
  const items: MenuItem[] = [
    {
      id: 'edit-player',
      icon: 'edit',
      label: t('players.edit'),
      guarded: true,
      dialog: (close) => <PlayerForm player={player} onClose={close} />,
    },
    {
      id: 'delete-player',
      icon: 'delete-outline',
      label: t('action.delete'),
      destructive: true,
      guarded: true,
      dialog: (close) => (
        <Confirmation
          title={t('players.deleteTitle', { name })}
          message={t('players.deleteMessage')}
          actionLabel={t('action.delete')}
          onConfirm={() => players.markDeleted(player.id)}
          doneMessage={t('players.deleted', { name })}
          onClose={close}
        />
      ),
    },
  ];

  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(player.className, t('count.sessions', { count: sessionCount }))}
      onPress={() => onOpen(player)}
      aside={<MoreMenu title={name} items={items} />}
      testID="player-row"
    />
  );
});
