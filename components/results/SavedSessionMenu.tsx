import { useState, type ReactElement } from 'react';

import { PlayerSheet } from '@/components/players/PlayerSheet';
import { Confirmation } from '@/components/shared/Confirmation';
import { MoreMenu, type MenuItem } from '@/components/shared/MoreMenu';
import { useActivePlayers, usePlayer } from '@/hooks/usePlayers';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import type { Player } from '@/rules/players';
import type { Session } from '@/rules/session';

function MoveSession({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}): ReactElement {
  const { t, say } = useWords();
  const { sessions } = useServices();
  const paired = useSession(session.pairedId);
  const candidates = useActivePlayers().filter(({ id }) => id !== paired?.playerId);
  const current = usePlayer(session.playerId);
  const [receiver, setReceiver] = useState<Player>();

  if (!receiver)
    return (
      <PlayerSheet
        title={t('corrections.move')}
        players={candidates}
        current={current}
        onChoose={setReceiver}
        onClose={onClose}
      />
    );

  const name = say.playerInClass(receiver);
  return (
    <Confirmation
      harmless
      title={t('corrections.moveTitle', { name })}
      message={t('corrections.moveMessage')}
      actionLabel={t('corrections.moveAction')}
      onConfirm={() => sessions.move(session.id, receiver.id)}
      doneMessage={t('corrections.moved', { name })}
      onClose={onClose}
    />
  );
}

export function SavedSessionMenu({ session }: { session: Session }): ReactElement {
  const { t } = useWords();
  const { sessions } = useServices();
  const items: MenuItem[] = [
    {
      id: 'move-session',
      icon: 'swap-horiz',
      label: t('corrections.move'),
      guarded: true,
      dialog: (close) => <MoveSession session={session} onClose={close} />,
    },
    {
      id: 'delete-session',
      icon: 'delete-outline',
      label: t('corrections.delete'),
      destructive: true,
      guarded: true,
      dialog: (close) => (
        <Confirmation
          title={t('corrections.deleteTitle')}
          message={t('corrections.deleteMessage')}
          actionLabel={t('action.delete')}
          onConfirm={() => sessions.remove(session.id)}
          doneMessage={t('corrections.deleted')}
          onClose={close}
        />
      ),
    },
  ];
  return <MoreMenu title={t('corrections.title')} items={items} />;
}
