import type { StoreApi } from 'zustand/vanilla';

import { advance, elapsedSeconds, isClockRunning, reachedLimit, type Bout } from '@/rules/bout';

import type { Device } from './ports';
import type { SettingsService } from './settings';

const STORED_EVERY_SEC = 3;

interface OpenBout {
  state: StoreApi<Bout | undefined>;
  store(bout: Bout): void;
}

/** While the clock runs, moves it on each second and keeps the screen awake. Beeps at the limit. */
export function runBoutClock(
  { clock, keepAwake, sound }: Device,
  settings: SettingsService,
  { state, store }: OpenBout,
): void {
  let nextTick: ReturnType<typeof setTimeout> | undefined;

  function tick(): void {
    nextTick = undefined;
    const before = state.getState();
    if (!before) return;
    const bout = advance(before, clock.monotonic());
    if (bout.state === 'finished' || elapsedSeconds(bout) % STORED_EVERY_SEC === 0) store(bout);
    else state.setState(bout, true);
  }

  state.subscribe((bout, previous) => {
    const running = !!bout && isClockRunning(bout);
    if (running) {
      nextTick ??= setTimeout(tick, Math.ceil(1000 - (bout.elapsedMs % 1000)));
    } else {
      clearTimeout(nextTick);
      nextTick = undefined;
    }

    if (running === (!!previous && isClockRunning(previous))) return;
    keepAwake.set(running);
    if (!settings.state.getState().soundOn) return;
    if (running) sound.prepare();
    else if (bout && reachedLimit(bout)) sound.beep();
  });
}
