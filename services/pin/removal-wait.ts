import { REMOVAL_WAIT_SEC } from '@/rules/pin';
import type { Device } from '@/services/ports';

interface WaitListener {
  onTick(secondsLeft: number): void;
  onDone(): void;
}

/** Counts the wait with the screen awake, anew each time the app is left. Gives a way to stop. */
export function startRemovalWait(
  { clock, keepAwake, activity }: Device,
  { onTick, onDone }: WaitListener,
): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;

  function setCounting(counting: boolean): void {
    clearInterval(timer);
    keepAwake.set(counting);
    if (!counting) return;
    const since = clock.monotonic();
    onTick(REMOVAL_WAIT_SEC);
    timer = setInterval(() => {
      const secondsLeft = REMOVAL_WAIT_SEC - Math.round((clock.monotonic() - since) / 1000);
      if (secondsLeft > 0) return onTick(secondsLeft);
      stop();
      onDone();
    }, 1000);
  }

  function stop(): void {
    stopListening();
    setCounting(false);
  }

  const stopListening = activity.onChange(setCounting);
  setCounting(true);
  return stop;
}
