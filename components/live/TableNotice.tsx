import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Hint, Strong } from '@/components/ui/Text';
import { useBout } from '@/hooks/useBout';
import { useWords } from '@/hooks/useWords';
import { isSeriesDone, type Bout } from '@/rules/bout';
import { isFull } from '@/rules/recording';

function whyStopped(bout: Bout, side: number): 'seriesDone' | 'full' | 'paused' | undefined {
  if (isSeriesDone(bout)) return 'seriesDone';
  if (isFull(bout, side)) return 'full';
  return bout.state === 'paused' ? 'paused' : undefined;
}

/** Says why the table takes no taps. */
export function TableNotice({ side }: { side: number }): ReactNode {
  const { t } = useWords();
  const reason = useBout((bout) => whyStopped(bout, side));
  return (
    reason && (
      <View className="pointer-events-none absolute inset-0 items-center justify-center rounded-xl bg-ink/40 p-3">
        <Card role="alert" className="max-w-full">
          <Strong className="text-center">{t(`live.${reason}.title`)}</Strong>
          <Hint className="text-center">{t(`live.${reason}.hint`)}</Hint>
        </Card>
      </View>
    )
  );
}
