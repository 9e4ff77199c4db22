import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { Icon } from '@/components/ui/Icon';
import { Segments } from '@/components/ui/Segments';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';
import { LANGUAGES, type Language } from '@/rules/language';

// Each in its own words, so that anyone can find theirs.
const LANGUAGE_NAMES: Record<Language, string> = { fr: 'Français', en: 'English' };

export function Preferences(): ReactElement {
  const { t } = useWords();
  const { sound } = useServices().device;
  const [language, setLanguage] = useSetting('language');
  const [soundOn, setSoundOn] = useSetting('soundOn');
  return (
    <>
      <Section title={t('settings.language')}>
        <Segments
          label={t('settings.language')}
          options={LANGUAGES}
          chosen={language}
          nameOf={(option) => LANGUAGE_NAMES[option]}
          testIdOf={(option) => `language-${option}`}
          onChoose={setLanguage}
        />
      </Section>
      <Section title={t('settings.sound')}>
        <RowGroup>
          <SwitchRow title={t('settings.beep')} on={soundOn} onChange={setSoundOn} testID="sound" />
          {soundOn && (
            <Row
              tone="primary"
              leading={<Icon name="volume-up" tone="primary" />}
              title={t('settings.hearBeep')}
              onPress={sound.beep}
              testID="hear-beep"
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}
