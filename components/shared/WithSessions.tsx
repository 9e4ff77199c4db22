import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '@/constants/colors';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

/** Home does not wait for years of saved sessions to be read. All that needs them waits here. */
export function WithSessions({ children }: { children: ReactNode }): ReactNode {
  const { t } = useWords();
  const { sessions } = useServices();
  const loaded = useStore(sessions.loaded);
  useEffect(() => void sessions.load(), [sessions]);
  if (loaded) return children;
  return (
    <ActivityIndicator
      aria-label={t('storage.loading')}
      size="large"
      color={colors.primary[600]}
      className="grow p-6"
    />
  );
}
