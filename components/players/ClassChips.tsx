import type { ReactElement } from 'react';

import { ChipChoice } from '@/components/shared/ChipChoice';
import { ShowMore } from '@/components/shared/ShowMore';
import { useWords } from '@/hooks/useWords';

interface ClassChipsProps {
  classes: readonly string[];
  chosen: string | undefined;
  onChoose: (className: string | undefined) => void;
  /** The name of the chip that stands for no class in particular, if there is one. */
  otherwise?: string;
}

export function ClassChips({
  classes,
  chosen,
  onChoose,
  otherwise,
}: ClassChipsProps): ReactElement {
  const { t } = useWords();
  return (
    <ShowMore items={classes} step={12}>
      {(shown) => (
        <ChipChoice
          label={t('players.class')}
          options={[...new Set([...shown, chosen, ...(otherwise ? [undefined] : [])])]}
          chosen={chosen}
          nameOf={(className) => className ?? otherwise ?? ''}
          onChoose={onChoose}
        />
      )}
    </ShowMore>
  );
}
