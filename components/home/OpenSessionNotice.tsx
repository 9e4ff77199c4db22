import type { ReactNode } from 'react';

import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/Button';
import { useBout } from '@/hooks/useBout';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';

export function OpenSessionNotice({ onOpen }: { onOpen: () => void }): ReactNode {
  const { t, say } = useWords();
  const stage = useBout(({ state }) => (state === 'finished' ? 'unsaved' : 'paused'));
  const all = useAllPlayers();
  const players = useBout(({ sides }) => sides)?.map(({ playerId }) =>
    all.find(({ id }) => id === playerId),
  );
  return (
    stage && (
      <Notice
        tone="clay"
        icon="pause-circle-outline"
        message={t(`openSession.${stage}`, { name: say.players(players ?? []) })}
      >
        <Button label={t('openSession.open')} onPress={onOpen} testID="open-session" />
      </Notice>
    )
  );
}
