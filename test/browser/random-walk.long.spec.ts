import type { Page } from '@playwright/test';

import { seededRandom, type Random } from '@/dev/sample/random';

import { typePin } from './support/actions';
import { PHONE, TABLET } from './support/chromium';
import { visitAnotherApp } from './support/device';
import { expect, FEEDBACK_URL, test } from './support/fixtures';
import { launch, PIN } from './support/launch';
import { DEEP, LEFT, times, TOO_LONG } from './support/spots';

const ACTIONS = 2000;
const SEED = Number(process.env.WALK_SEED ?? 2026);

const TYPED = ['', ' ', 'Léa', '4 b', '25', '60,5', 'ERASE', 'Iris\nYann', 'W'.repeat(45), '🏓'];
const SIZES = [PHONE, TABLET, { width: 844, height: 390 }, { width: 320, height: 568 }];
const SCREENS = 'compare feedback history live players progress session settings setup zones';

const pick = <T>(items: readonly T[], random: Random) =>
  items[Math.floor(random() * items.length)]!;

/** Draws a kind of control, then one of that kind, so that long lists do not take every turn. */
function reachForControl(draws: number[]) {
  const draw = <T>(items: T[]) => items[Math.floor(draws.pop()! * items.length)];
  const kindOf = (control: HTMLElement) => control.dataset.testid?.replace(/^(tab|key)-.*/, '$1');
  const controls = [
    ...(document.querySelector('[role=dialog]') ?? document).querySelectorAll<HTMLElement>(
      'button, input, textarea, [role=tab], [aria-checked], [data-testid=table], [data-testid=chart]',
    ),
  ].filter(
    (one) => one.checkVisibility() && !one.closest('[aria-hidden=true], [aria-disabled=true]'),
  );
  const kind = draw([...new Set(controls.map(kindOf))]);
  const control = draw(controls.filter((one) => kindOf(one) === kind));
  if (!control) throw new Error(`Nothing can be pressed at ${location.pathname}`);

  control.scrollIntoView({ block: 'nearest' });
  const box = control.getBoundingClientRect();
  const [x, y] = [box.x + box.width * draws.pop()!, box.y + box.height * draws.pop()!];
  const shielded = !control.contains(document.elementFromPoint(x, y));
  return { kind, x, y, shielded, takesText: control.matches('input, textarea') };
}

async function touchSomething(page: Page, random: Random) {
  const control = await page.evaluate(reachForControl, Array.from({ length: 4 }, random));
  if (control.shielded) await page.clock.fastForward(1000);
  if (control.kind === 'key') return typePin(page, PIN);
  await page.touchscreen.tap(control.x, control.y);
  if (!control.takesText) return;
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.insertText(pick(TYPED, random));
}

const MISHAPS: ((page: Page, random: Random) => Promise<unknown>)[] = [
  async (page) => (await page.evaluate('navigation.canGoBack')) && page.goBack(),
  (page) => page.goForward(),
  (page) => page.reload(),
  (page) => page.keyboard.press('Escape'),
  (page) => page.clock.fastForward('05:00'),
  (page) => visitAnotherApp(page),
  (page, random) => page.setViewportSize(pick(SIZES, random)),
];

test(`${ACTIONS} random actions from seed ${SEED} raise no error`, async ({ page, complaints }) => {
  const random = seededRandom(SEED);
  const visited = new Set<string | undefined>();
  await page.route(`${FEEDBACK_URL}/feedback`, (route) => route.fulfill({ status: 201 }));
  await launch(page, '/', { pin: PIN, saved: times(6, { balls: [DEEP, LEFT, TOO_LONG] }) });

  for (let action = 1; action <= ACTIONS; action++) {
    await page.locator('h1:visible').first().waitFor();
    visited.add(new URL(page.url()).pathname.split('/')[1]);
    await (random() < 0.08 ? pick(MISHAPS, random) : touchSomething)(page, random);
    expect(complaints, `after action ${action}, at ${page.url()}`).toEqual([]);
  }

  expect([...visited]).toEqual(expect.arrayContaining(SCREENS.split(' ')));
});
