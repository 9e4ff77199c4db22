import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';

import type { Language } from '@/rules/language';

export const NO_VALUE = '—';

/** "4B · Rear zone · 4 min", leaving out the parts that do not apply. */
export const joinDetails = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export interface Formats {
  number(value: number): string;
  /** "50.0 %", or a dash when there is no ratio. */
  ratio(value: number | undefined): string;
  /** "30 %" */
  percent(value: number): string;
  /** "+6" or "−2.5" */
  signed(value: number): string;
  /** "4:00" or "2:59:30" */
  clock(seconds: number): string;
  /** "4 min" or "3 min 30" */
  minutes(seconds: number): string;
  /** "10:42" */
  time(date: string): string;
  /** "15 Dec" */
  dayAndMonth(date: string): string;
  /** "15 Dec 2026" */
  shortDay(date: string): string;
  /** "Tuesday 15 December 2026" */
  longDay(date: string): string;
}

export function formatsFor(language: Language): Formats {
  const decimal = (text: string): string => (language === 'fr' ? text.replace('.', ',') : text);
  const date = (iso: string, pattern: string): string =>
    format(iso, pattern, { locale: language === 'fr' ? fr : enGB });

  return {
    number: (value) => decimal(String(value)),
    ratio: (value) => (value === undefined ? NO_VALUE : `${decimal(value.toFixed(1))}\u00a0%`),
    percent: (value) => `${decimal(String(value))}\u00a0%`,
    signed: (value) => decimal(value > 0 ? `+${value}` : String(value).replace('-', '−')),
    clock: (seconds) =>
      new Date(seconds * 1000)
        .toISOString()
        .slice(11, 19)
        .replace(/^(00:)?0?/, ''),
    minutes: (seconds) =>
      [Math.floor(seconds / 60), 'min', seconds % 60].filter(Boolean).join('\u00a0'),
    time: (iso) => date(iso, 'HH:mm'),
    dayAndMonth: (iso) => date(iso, 'd MMM'),
    shortDay: (iso) => date(iso, 'd MMM y'),
    longDay: (iso) => date(iso, 'EEEE d MMMM y').replace(/^./, (first) => first.toUpperCase()),
  };
}
