import { useEffect, useState } from 'react';

import { dayOf, type Day } from '@/rules/days';
import type { Device } from '@/services/ports';

const CHECKED_EVERY_MS = 60_000;

/** Today, which changes at midnight and may have changed while the app was in the background. */
export function useCalendarDay({ clock, activity }: Device): Day {
  const [today, setToday] = useState(() => dayOf(clock.now()));

  useEffect(() => {
    const check = (): void => setToday(dayOf(clock.now()));
    const timer = setInterval(check, CHECKED_EVERY_MS);
    const stopListening = activity.onChange(check);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [clock, activity]);

  return today;
}
