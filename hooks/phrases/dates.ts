import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { Formats } from '@/i18n/formats';
import { dayOf, type Day } from '@/rules/days';

export interface DatePhrases {
  /** "Today", or the day in full. */
  day(date: string): string;
  /** "15 Dec", with the year if it is not this one. */
  briefDay(date: string): string;
  /** "Today, 10:12" or "15 Dec, 10:12". */
  moment(date: string): string;
  /** The time if it was today, or else the day. */
  when(date: string): string;
}

export function datePhrases(t: TFunction, format: Formats, today: Day): DatePhrases {
  const isToday = (date: string): boolean => dayOf(date) === today;
  const briefDay = (date: string): string =>
    isSameYear(date, parseISO(today)) ? format.dayAndMonth(date) : format.shortDay(date);
  return {
    day: (date) => (isToday(date) ? t('history.today') : format.longDay(date)),
    briefDay,
    moment: (date) =>
      `${isToday(date) ? t('history.today') : briefDay(date)}, ${format.time(date)}`,
    when: (date) => (isToday(date) ? format.time(date) : t('change.day', { day: briefDay(date) })),
  };
}
