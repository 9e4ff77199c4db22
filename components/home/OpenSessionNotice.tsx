import type { ReactNode } from 'react';

import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/Button';
import { useOpenSession } from '@/hooks/useOpenSession';
import { usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';

export function OpenSessionNotice({ onOpen }: { onOpen: () => void }): ReactNode {
  const { t, say } = useWords();
  const stage = useOpenSession(({ state }) => (state === 'finished' ? 'unsaved' : 'paused'));
  const player = usePlayer(useOpenSession(({ playerId }) => playerId));
  return (
    stage && (
      <Notice
        tone="warning"
        icon="pause-circle-outline"
        message={t(`openSession.${stage}`, { name: say.player(player) })}
      >
        <Button label={t('openSession.open')} onPress={onOpen} testID="open-session" />
      </Notice>
    )
  );
}
