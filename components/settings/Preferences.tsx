import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { Choice } from '@/components/shared/Choice';
import { Button } from '@/components/ui/Button';
import { Switch } from '@/components/ui/Switch';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';
import { LANGUAGES, type Language } from '@/rules/language';

// Each in its own words, so that anyone can find theirs.
const LANGUAGE_NAMES: Record<Language, string> = { fr: 'Français', en: 'English' };

export function Preferences(): ReactElement {
  const { t } = useWords();
  const { sound } = useServices();
  const [language, setLanguage] = useSetting('language');
  const [soundOn, setSoundOn] = useSetting('soundOn');
  return (
    <>
      <Section title={t('settings.language')}>
        <Choice
          label={t('settings.language')}
          options={LANGUAGES}
          chosen={language}
          nameOf={(option) => LANGUAGE_NAMES[option]}
          onChoose={setLanguage}
        />
      </Section>
      <Section title={t('settings.sound')}>
        <Switch label={t('settings.beep')} on={soundOn} onChange={setSoundOn} testID="sound" />
        <Button
          icon="volume-up"
          label={t('settings.hearBeep')}
          disabled={!soundOn}
          onPress={sound.beep}
          testID="hear-beep"
        />
      </Section>
    </>
  );
}
