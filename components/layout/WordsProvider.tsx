import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { createWords, WordsContext } from '@/hooks/useWords';
import { createTranslator } from '@/i18n/translator';
import type { Language } from '@/rules/language';
import type { Clock } from '@/services/ports';

interface WordsProviderProps {
  language: Language;
  clock: Clock;
  children: ReactNode;
}

/** The one subscription to the language, rather than one in every row of a list. */
export function WordsProvider({ language, clock, children }: WordsProviderProps): ReactElement {
  const [translator] = useState(() => createTranslator(language));
  const { t } = useTranslation(undefined, { i18n: translator, lng: language });
  const words = useMemo(() => createWords(t, language, clock), [t, language, clock]);

  // Screen readers in a browser take their voice from the page's language.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <WordsContext value={words}>{children}</WordsContext>;
}
