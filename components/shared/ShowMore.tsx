import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useWords } from '@/hooks/useWords';

interface ShowMoreProps<Item> {
  items: readonly Item[];
  step: number;
  children: (shown: readonly Item[]) => ReactNode;
}

/** Draws a list that is seldom long a step at a time, inside a body that already scrolls. */
export function ShowMore<Item>({ items, step, children }: ShowMoreProps<Item>): ReactElement {
  const { t } = useWords();
  const [count, setCount] = useState(step);
  const remaining = items.length - count;
  return (
    <>
      {children(items.slice(0, count))}
      {remaining > 0 && (
        <Button
          variant="link"
          icon="expand-more"
          label={t('action.showMore', { remaining })}
          onPress={() => setCount(count * 2 + step)}
        />
      )}
    </>
  );
}
