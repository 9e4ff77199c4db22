import type { ReactElement } from 'react';

import { Segments } from '@/components/ui/Segments';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';

const COUNTS = ['one-player', 'both-players'] as const;

/** Whether one player is scored or both. The device remembers it. */
export function PlayerCountChoice({ onChange }: { onChange: () => void }): ReactElement {
  const { t } = useWords();
  const [both, setBoth] = useSetting('bothPlayers');
  const chosen = both ? 'both-players' : 'one-player';
  return (
    <Segments
      label={t('setup.scored')}
      options={COUNTS}
      chosen={chosen}
      nameOf={(count) => t(`setup.count.${count}`)}
      testIdOf={(count) => count}
      onChoose={(count) => {
        if (count === chosen) return;
        setBoth(!both);
        onChange();
      }}
    />
  );
}
