import type { Page } from '@playwright/test';

import { boxOf, find } from './actions';
import type { Spot } from './spots';

type Box = Awaited<ReturnType<typeof boxOf>>;

/** As a pupil would work it out: the hitter stands beyond the other half, and faces this one. */
function seenFrom(other: Box, { x, y, width, height }: Box) {
  const ahead = { x: Math.sign(Math.round(x - other.x)), y: Math.sign(Math.round(y - other.y)) };
  const right = { x: -ahead.y, y: ahead.x };
  return ([across, deep]: Spot) => ({
    x: x + width * (0.5 + right.x * (across - 0.5) + ahead.x * (deep - 0.5)),
    y: y + height * (0.5 + right.y * (across - 0.5) + ahead.y * (deep - 0.5)),
  });
}

/** Where each side's shots land on the screen, however the halves now lie. */
export async function halvesOnScreen(page: Page) {
  const [a, b] = [await boxOf(find(page, 'table-a')), await boxOf(find(page, 'table-b'))];
  return { a: seenFrom(b, a), b: seenFrom(a, b) };
}
