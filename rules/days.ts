import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day on the device's calendar, as "2027-01-12". */
export type Day = string;

export const dayOf = (date: Date | string): Day => formatISO(date, { representation: 'date' });

/** Compares the stored dates as text, since parsing years of them is slow. */
export function startedOn<Dated extends { startedAt: string }>(
  day: Day,
  sessions: readonly Dated[],
): Dated[] {
  const midnight = parseISO(day);
  const [from, to] = [midnight.toISOString(), endOfDay(midnight).toISOString()];
  return sessions.filter(({ startedAt }) => startedAt >= from && startedAt <= to);
}
