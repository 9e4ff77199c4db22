import type { ReactElement } from 'react';

import appConfig from '@/app.json';
import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';

export function About(): ReactElement {
  const { t } = useWords();
  return (
    <Section title={t('settings.privacy')}>
      <Card className="gap-2">
        <Hint>{t('settings.stored')}</Hint>
        <Hint>{t('settings.leaves')}</Hint>
      </Card>
      <Hint className="pt-2 text-center">
        {t('settings.version', { version: appConfig.expo.version })}
      </Hint>
    </Section>
  );
}
