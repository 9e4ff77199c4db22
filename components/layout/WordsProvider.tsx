import type { i18n } from 'i18next';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createWords, WordsContext } from '@/hooks/useWords';
import { languageFor } from '@/rules/language';
import type { Clock } from '@/services/ports';

interface WordsProviderProps {
  translator: i18n;
  clock: Clock;
  children: ReactNode;
}

/** The one subscription to the language, rather than one in every row of a list. */
export function WordsProvider({ translator, clock, children }: WordsProviderProps): ReactElement {
  const { t } = useTranslation(undefined, { i18n: translator });
  const language = languageFor(translator.language);
  const words = useMemo(() => createWords(t, language, clock), [t, language, clock]);
  return <WordsContext value={words}>{children}</WordsContext>;
}
