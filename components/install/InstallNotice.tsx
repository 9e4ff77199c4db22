import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/shared/Notice';
import { Icon } from '@/components/ui/Icon';
import { Hint, Strong } from '@/components/ui/Text';
import { useActivePlayers } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';

import { isInstalled, isIPadOrIPhone } from './browser';

/** What is typed in a Safari tab may be erased, and never reaches the Home Screen app. */
export function InstallNotice(): ReactNode {
  const { t } = useWords();
  const hasPupils = useActivePlayers().length > 0;
  if (!isIPadOrIPhone() || isInstalled()) return null;
  if (hasPupils)
    return <Notice tone="clay" message={t('install.afterClasses')} testID="install-notice" />;
  return (
    <View testID="install-notice" className="flex-row gap-2 rounded-xl bg-clay-tint p-3">
      <Icon name="ios-share" tone="clay" />
      <View className="flex-1 gap-1">
        <Strong tone="clay">{t('install.beforeClasses')}</Strong>
        <Hint tone="ink">{t('install.inSafari')}</Hint>
        <Hint tone="clay">{t('install.ownStorage')}</Hint>
      </View>
    </View>
  );
}
