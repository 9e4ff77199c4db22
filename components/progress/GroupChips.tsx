import type { ReactNode } from 'react';

import { ChipChoice } from '@/components/shared/ChipChoice';
import { useWords } from '@/hooks/useWords';
import type { Group } from '@/rules/progress';

interface GroupChipsProps {
  groups: readonly Group[];
  chosen: Group;
  onChoose: (key: string) => void;
}

export function GroupChips({ groups, chosen, onChoose }: GroupChipsProps): ReactNode {
  const { t, say } = useWords();
  return (
    groups.length > 1 && (
      <ChipChoice
        label={t('progress.group')}
        options={groups}
        chosen={chosen}
        nameOf={(group) =>
          `${t(`shortMode.${group.mode}`)} · ${say.duration(group)} (${group.sessions.length})`
        }
        onChoose={({ key }) => onChoose(key)}
      />
    )
  );
}
