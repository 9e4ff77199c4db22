import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useWords } from '@/hooks/useWords';

export function PlayButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useWords();
  return <Button variant="solid" icon="play-arrow" label={t('action.play')} onPress={onPress} />;
}
