import type { Bounds } from '@/components/layout/bounds';
import { BRIEF_TOUCH_MS } from '@/constants/timing';
import type { Point } from '@/rules/table';

export interface Finger {
  identifier: number | string;
  pageX: number;
  pageY: number;
}

/**
 * Told where a finger landed, in fractions of the target, and whether another was already down.
 * It takes the finger by returning what to do if that finger lifts soon.
 */
export type OnFingerDown = (spot: Point, crowded: boolean) => (() => void) | undefined;

interface Target {
  bounds(): Bounds | undefined;
  onDown: OnFingerDown;
}

export interface TouchRouting {
  add(target: Target): () => void;
  hasTargets(): boolean;
  down(finger: Finger, time: number, crowded: boolean): void;
  /** Tells whether the finger had landed on a target that took it. */
  up(finger: Finger, time: number): boolean;
  cancel(finger: Finger): void;
}

export function createTouchRouting(): TouchRouting {
  const targets = new Set<Target>();
  const held = new Map<
    Finger['identifier'],
    { finger: Finger; since: number; onBrief?: () => void }
  >();

  function hit({ pageX, pageY }: Finger, crowded: boolean): (() => void) | undefined {
    for (const target of targets) {
      const box = target.bounds();
      if (!box) continue;
      const spot = { x: (pageX - box.left) / box.width, y: (pageY - box.top) / box.height };
      if ([spot.x, spot.y].every((value) => value >= 0 && value <= 1))
        return target.onDown(spot, crowded);
    }
    return undefined;
  }

  return {
    add(target) {
      targets.add(target);
      return () => targets.delete(target);
    },
    hasTargets: () => targets.size > 0,
    down(finger, time, crowded) {
      // iOS reports fingers that land together once for each view they touch.
      const known = held.get(finger.identifier)?.finger;
      if (crowded && known?.pageX === finger.pageX && known.pageY === finger.pageY) return;
      held.set(finger.identifier, { finger, since: time, onBrief: hit(finger, crowded) });
    },
    up({ identifier }, time) {
      const touch = held.get(identifier);
      held.delete(identifier);
      if (!touch?.onBrief) return false;
      if (time - touch.since < BRIEF_TOUCH_MS) touch.onBrief();
      return true;
    },
    cancel: ({ identifier }) => held.delete(identifier),
  };
}
