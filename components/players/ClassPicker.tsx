import type { ReactNode } from 'react';

import { Picker } from '@/components/shared/Picker';
import { useClassInView } from '@/hooks/useClasses';
import { useWords } from '@/hooks/useWords';

/** Changes the class in view. It shows once there are two. */
export function ClassPicker({ onChange }: { onChange?: () => void }): ReactNode {
  const { t, say } = useWords();
  const { className, classes, showClass } = useClassInView();

  function choose(chosen: string): void {
    if (chosen === className) return;
    showClass(chosen);
    onChange?.();
  }

  return (
    classes.length > 1 && (
      <Picker
        subject="class"
        title={t('players.class')}
        options={classes}
        chosen={className}
        nameOf={say.className}
        onChoose={choose}
        className="max-w-[40%]"
      />
    )
  );
}
