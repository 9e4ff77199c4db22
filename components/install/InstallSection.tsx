import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Notice } from '@/components/shared/Notice';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';

import { isInstalled, isIPadOrIPhone } from './browser';

export function InstallSection(): ReactNode {
  const { t } = useWords();
  if (isInstalled()) return null;
  const onApple = isIPadOrIPhone();
  return (
    <Section title={t('install.title')}>
      <Card testID="install-steps" className="gap-3">
        <View className="flex-row gap-3">
          <Icon name={onApple ? 'ios-share' : 'add-to-home-screen'} tone="primary" />
          <View className="flex-1 gap-1">
            <Hint tone="ink">{t(onApple ? 'install.inSafari' : 'install.elsewhere')}</Hint>
            <Hint>{t('install.benefit')}</Hint>
          </View>
        </View>
        {onApple && <Notice tone="clay" message={t('install.ownStorage')} />}
      </Card>
    </Section>
  );
}
