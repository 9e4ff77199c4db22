import type { ReactElement, ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { EraseDialog } from '@/components/settings/EraseDialog';
import { Confirmation } from '@/components/shared/Confirmation';
import { MoreMenu, type MenuItem } from '@/components/shared/MoreMenu';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { ShowMore } from '@/components/shared/ShowMore';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { sortedByName, type Player } from '@/rules/players';

function DeletedRow({ player: { id, name, className } }: { player: Player }): ReactElement {
  const { t } = useWords();
  const { players } = useServices();
  const items: MenuItem[] = [
    {
      id: 'restore-player',
      icon: 'restore',
      label: t('players.restore'),
      guarded: true,
      dialog: (close) => (
        <Confirmation
          harmless
          title={t('players.restoreTitle', { name })}
          message={t('players.restoreMessage')}
          actionLabel={t('players.restore')}
          onConfirm={() => players.restore(id)}
          doneMessage={t('players.restored', { name })}
          onClose={close}
        />
      ),
    },
    {
      id: 'erase-player',
      icon: 'delete-forever',
      label: t('erase.forGood'),
      destructive: true,
      guarded: true,
      dialog: (close) => (
        <EraseDialog
          title={t('erase.question', { name })}
          erasure={{ of: 'player', playerId: id }}
          onClose={close}
        />
      ),
    },
  ];
  return (
    <Row
      title={name}
      subtitle={className}
      aside={<MoreMenu title={name} items={items} />}
      testID="deleted-row"
    />
  );
}

export function DeletedPlayers(): ReactNode {
  const { t } = useWords();
  const deleted = sortedByName(useAllPlayers().filter((player) => player.deleted));
  return (
    deleted.length > 0 && (
      <Section title={t('players.deletedOnes')}>
        <ShowMore items={deleted} step={6}>
          {(shown) => (
            <RowGroup>
              {shown.map((player) => (
                <DeletedRow key={player.id} player={player} />
              ))}
            </RowGroup>
          )}
        </ShowMore>
      </Section>
    )
  );
}
