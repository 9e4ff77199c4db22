import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useCalendarDay } from '@/hooks/useCalendarDay';
import { createWords, WordsContext } from '@/hooks/useWords';
import { createTranslator } from '@/i18n/translator';
import type { Language } from '@/rules/language';
import type { Device } from '@/services/ports';

interface WordsProviderProps {
  language: Language;
  device: Device;
  children: ReactNode;
}

/** The one subscription to the language and the date, rather than one in every row of a list. */
export function WordsProvider({ language, device, children }: WordsProviderProps): ReactElement {
  const [translator] = useState(() => createTranslator(language));
  const { t } = useTranslation(undefined, { i18n: translator, lng: language });
  const today = useCalendarDay(device);
  const words = useMemo(() => createWords(t, language, today), [t, language, today]);

  // Screen readers in a browser take their voice from the page's language.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <WordsContext value={words}>{children}</WordsContext>;
}
