import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import { formatsFor, type Formats } from '@/i18n/formats';
import type { Day } from '@/rules/days';
import type { Language } from '@/rules/language';

import { conditionPhrases, type ConditionPhrases } from './phrases/conditions';
import { datePhrases, type DatePhrases } from './phrases/dates';
import { figurePhrases, type FigurePhrases } from './phrases/figures';
import { namePhrases, type NamePhrases } from './phrases/names';

/** The text, the formats and the phrases that several screens share, in the chosen language. */
interface Words {
  t: TFunction;
  format: Formats;
  say: ConditionPhrases & DatePhrases & FigurePhrases & NamePhrases;
  today: Day;
}

export function createWords(t: TFunction, language: Language, today: Day): Words {
  const format = formatsFor(language);
  const say = {
    ...conditionPhrases(t, format),
    ...datePhrases(t, format, today),
    ...figurePhrases(t, format),
    ...namePhrases(t),
  };
  return { t, format, say, today };
}

export const WordsContext = createContext<Words | undefined>(undefined);

export function useWords(): Words {
  const words = use(WordsContext);
  if (!words) throw new Error('There is no WordsProvider above');
  return words;
}
