import { useRef, useState } from 'react';

type Action = () => unknown;

/** Runs one action at a time: a press while it is under way does nothing. */
export function useBusyAction(): [busy: boolean, run: (action: Action) => void] {
  const [busy, setBusy] = useState(false);
  // Two presses can come before React has drawn the disabled button.
  const running = useRef(false);

  async function run(action: Action): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [busy, (action) => void run(action)];
}
