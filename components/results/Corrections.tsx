import { useState, type ReactElement } from 'react';

import { GuardedDialog } from '@/components/pin/Guarded';
import { ChoosePlayerDialog } from '@/components/players/ChoosePlayerDialog';
import { Confirmation } from '@/components/shared/Confirmation';
import { Button } from '@/components/ui/Button';
import { useActivePlayers, usePlayer } from '@/hooks/usePlayers';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { Session } from '@/rules/session';

function MoveDialog({ session, onClose }: { session: Session; onClose: () => void }): ReactElement {
  const { t } = useWords();
  const { sessions } = useServices();
  const players = useActivePlayers().filter(({ id }) => id !== session.playerId);
  const owner = usePlayer(session.playerId);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = usePlayer(chosenId);

  if (!chosen)
    return (
      <ChoosePlayerDialog
        players={players}
        current={owner}
        onChoose={setChosenId}
        onCancel={onClose}
      />
    );
  return (
    <Confirmation
      harmless
      title={t('corrections.moveTitle', { name: chosen.name })}
      message={t('corrections.moveMessage')}
      actionLabel={t('corrections.moveAction')}
      onConfirm={() => sessions.move(session.id, chosen.id)}
      onClose={onClose}
    />
  );
}

/** For a session saved under the wrong name, or by mistake. */
export function Corrections({ session }: { session: Session }): ReactElement {
  const { t } = useWords();
  const { sessions } = useServices();
  const [request, setRequest] = useState<'move' | 'delete'>();
  const close = (): void => setRequest(undefined);
  return (
    <>
      <Button
        icon="swap-horiz"
        label={t('corrections.move')}
        onPress={() => setRequest('move')}
        testID="move-session"
      />
      <Button
        variant="caution"
        icon="delete-outline"
        label={t('corrections.delete')}
        onPress={() => setRequest('delete')}
        testID="delete-session"
      />
      {request && (
        <GuardedDialog onCancel={close}>
          {request === 'move' ? (
            <MoveDialog session={session} onClose={close} />
          ) : (
            <Confirmation
              title={t('corrections.deleteTitle')}
              message={t('corrections.deleteMessage')}
              actionLabel={t('action.delete')}
              onConfirm={() => sessions.remove(session.id)}
              onClose={close}
            />
          )}
        </GuardedDialog>
      )}
    </>
  );
}
