import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/constants/colors';
import { useWords } from '@/hooks/useWords';

export function Loading(): ReactElement {
  const { t } = useWords();
  return (
    <ActivityIndicator
      aria-label={t('storage.loading')}
      size="large"
      color={colors.primary.DEFAULT}
      className="grow p-6"
    />
  );
}
