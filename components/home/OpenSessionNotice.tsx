import type { ReactNode } from 'react';

import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/Button';
import { useBout } from '@/hooks/useBout';
import { usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';

export function OpenSessionNotice({ onOpen }: { onOpen: () => void }): ReactNode {
  const { t, say } = useWords();
  const stage = useBout(({ state }) => (state === 'finished' ? 'unsaved' : 'paused'));
  const player = usePlayer(useBout(({ sides }) => sides[0]?.playerId));
  return (
    stage && (
      <Notice
        tone="clay"
        icon="pause-circle-outline"
        message={t(`openSession.${stage}`, { name: say.player(player) })}
      >
        <Button label={t('openSession.open')} onPress={onOpen} testID="open-session" />
      </Notice>
    )
  );
}
