import type { Point } from '@/rules/table';

import type { ScreenBox } from './screen-box';
import { DOUBLE_TAP_MS } from './timing';

/** A finger that lifts this near its target, in points, has not left it. */
const SLIP = 24;

export interface Finger {
  identifier: number | string;
  pageX: number;
  pageY: number;
}

export interface Landing {
  /** In fractions of the target's box. */
  spot: Point;
  /** The touch before this one was on the same target, and has only just lifted. */
  isSecondTap: boolean;
}

/** What a target does with a finger that has landed on it. */
export interface Grip {
  /** Told how far the finger is from where it landed, in points. */
  onMove?(offset: Point): void;
  /** Told how long the finger was down, if it lifted on the target. */
  onRelease?(heldMs: number | undefined): void;
}

interface Target {
  box(): ScreenBox | undefined;
  onLand(landing: Landing): Grip | undefined;
}

interface Touch {
  from: Finger;
  since: number;
  target: Target;
  box: ScreenBox;
  grip?: Grip;
  liftedAt?: number;
}

/** Follows each finger on its own, whatever the others are doing. */
export interface FingerTracker {
  add(target: Target): () => void;
  /** Puts every target out of reach, until the function that it gives is called. */
  cover(): () => void;
  land(finger: Finger, time: number): void;
  move(finger: Finger): void;
  /** Tells whether the finger had landed on a target. */
  lift(finger: Finger, time: number): boolean;
  cancel(finger: Finger): void;
}

function isWithin({ left, top, width, height }: ScreenBox, finger: Finger, slip = 0): boolean {
  const [x, y] = [finger.pageX - left, finger.pageY - top];
  return x >= -slip && x <= width + slip && y >= -slip && y <= height + slip;
}

export function createFingerTracker(): FingerTracker {
  const targets = new Set<Target>();
  const down = new Map<Finger['identifier'], Touch>();
  let latest: Touch | undefined;
  let covers = 0;

  function release({ identifier }: Finger, heldMs?: number): void {
    const touch = down.get(identifier);
    down.delete(identifier);
    touch?.grip?.onRelease?.(heldMs);
  }

  return {
    add(target) {
      targets.add(target);
      return () => targets.delete(target);
    },
    cover() {
      covers += 1;
      return () => (covers -= 1);
    },
    land(finger, time) {
      if (covers > 0) return;
      // iOS reports fingers that land together once for each view they touch.
      const known = down.get(finger.identifier)?.from;
      if (known?.pageX === finger.pageX && known.pageY === finger.pageY) return;
      release(finger);
      for (const target of targets) {
        const box = target.box();
        if (!box || !isWithin(box, finger)) continue;
        const grip = target.onLand({
          spot: {
            x: (finger.pageX - box.left) / box.width,
            y: (finger.pageY - box.top) / box.height,
          },
          isSecondTap:
            latest?.target === target && time - (latest.liftedAt ?? latest.since) < DOUBLE_TAP_MS,
        });
        latest = { from: finger, since: time, target, box, grip };
        down.set(finger.identifier, latest);
        return;
      }
    },
    move({ identifier, pageX, pageY }) {
      const touch = down.get(identifier);
      touch?.grip?.onMove?.({
        x: pageX - touch.from.pageX,
        y: pageY - touch.from.pageY,
      });
    },
    lift(finger, time) {
      const touch = down.get(finger.identifier);
      if (!touch) return false;
      touch.liftedAt = time;
      release(finger, isWithin(touch.box, finger, SLIP) ? time - touch.since : undefined);
      return true;
    },
    cancel: (finger) => release(finger),
  };
}
