import { useEffect, useState } from 'react';

/** False for a moment after the caller appears, so that it can ignore a touch meant for before. */
export function useSettled(afterMs: number): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), afterMs);
    return () => clearTimeout(timer);
  }, [afterMs]);
  return settled;
}
