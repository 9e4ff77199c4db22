import type { Page } from '@playwright/test';

import { seededRandom, type Random } from '@/dev/sample/random';
import { SCORER_TYPES } from '@/rules/scorers';
import { defaultSetup } from '@/rules/setup';

import { typePin } from './support/actions';
import { PHONE, TABLET } from './support/chromium';
import { visitAnotherApp } from './support/device';
import { expect, FEEDBACK_URL, test } from './support/fixtures';
import { launch, PIN, type School } from './support/launch';
import { DEEP, LEFT, times, TOO_LONG } from './support/spots';

const SEED = Number(process.env.WALK_SEED ?? 2026);

const TYPED = ['', ' ', 'Léa', '4 b', '25', '60,5', 'ERASE', 'Iris\nYann', 'W'.repeat(45), '🏓'];
const SIZES = [PHONE, TABLET, { width: 844, height: 390 }, { width: 320, height: 568 }];

const TABLE = ['Zoé', 'Hugo', 'Léa', 'Noah'];
const players = [
  ...TABLE.map((name) => ({ name, className: '4B' })),
  { name: 'Inès', className: '3A' },
];
const balls = [DEEP, LEFT, TOO_LONG];
const match = { balls, opponent: 'Hugo', opponentBalls: balls };
const series = { mode: 'ratio', ratioLimit: 'balls', goal: 3 } as const;

interface Walk {
  school: School;
  actions: number;
  /** Controls that keep the play going, and those that would turn it into another lesson. */
  favours?: RegExp;
  avoids?: RegExp;
  /** The screens and controls that it must come across. */
  meets: string;
}

const PLAYING = /^(scorer-.*|start|table(-[ab])?|see-result|save-next|open-session)$/;

const WALKS: Record<string, Walk> = {
  'behind a PIN': {
    school: { pin: PIN, saved: times(6, { balls }) },
    actions: 1000,
    meets: 'compare feedback history live players progress session settings setup zones',
  },
  'with both players of a table': {
    school: { players, table: TABLE, settings: { bothPlayers: true }, saved: [match], open: match },
    actions: 500,
    favours: PLAYING,
    avoids: /^(one-player|class-option|more|erase-.*)$/,
    meets: 'table-a table-b swap-ends save-next',
  },
  'with a series at a table': {
    school: {
      players,
      table: TABLE,
      open: { ...series, series: 5, balls: times(5, DEEP) },
      prepare: ({ classes }) =>
        SCORER_TYPES.forEach((scorer) =>
          classes.saveSetup('4B', scorer, { ...defaultSetup(scorer), ...series, balls: 5 }),
        ),
    },
    actions: 500,
    favours: PLAYING,
    avoids: /^(both-players|mode-.*|ends-.*|class-option|more|erase-.*)$/,
    meets: 'table see-result save-next',
  },
};

const pick = <T>(items: readonly T[], random: Random) =>
  items[Math.floor(random() * items.length)]!;

interface Reach extends Pick<Walk, 'favours' | 'avoids'> {
  draws: number[];
  met: string[];
}

/**
 * Draws a kind of control, then one of that kind, so that long lists do not take every turn. Half
 * the time, it goes for a kind that is favoured or still new.
 */
function reachForControl({ met, favours, avoids, ...reach }: Reach) {
  const draws = [...reach.draws];
  const draw = <T>(items: T[]) => items[Math.floor(draws.pop()! * items.length)];
  const kindOf = (control: HTMLElement) =>
    control.dataset.testid?.replace(/^(tab|key)-.*/, '$1') ?? '';
  const controls = [
    ...(document.querySelector('[role=dialog]') ?? document).querySelectorAll<HTMLElement>(
      'button, input, textarea, [role=tab], [aria-checked], [data-testid=table], [data-testid=table-a], [data-testid=table-b], [data-testid=chart]',
    ),
  ].filter(
    (one) => one.checkVisibility() && !one.closest('[aria-hidden=true], [aria-disabled=true]'),
  );
  const kinds = [...new Set(controls.map(kindOf))].filter((one) => !avoids?.test(one));
  const tempting = kinds.filter((one) => favours?.test(one) || !met.includes(one));
  const kind = draw(draws.pop()! < 0.5 && tempting.length > 0 ? tempting : kinds);
  const control = draw(controls.filter((one) => kindOf(one) === kind));
  if (!control) return undefined;

  control.scrollIntoView({ block: 'nearest' });
  const box = control.getBoundingClientRect();
  const [x, y] = [box.x + box.width * draws.pop()!, box.y + box.height * draws.pop()!];
  const shielded = !control.contains(document.elementFromPoint(x, y));
  return {
    kind,
    x,
    y,
    shielded,
    takesText: control.matches('input, textarea'),
    takesBalls: control.matches('[data-testid=live] [role=img]'),
  };
}

type Control = NonNullable<ReturnType<typeof reachForControl>>;

async function touch(page: Page, control: Control, random: Random) {
  if (control.shielded) await page.clock.fastForward(1000);
  if (control.kind === 'key') return typePin(page, PIN);
  // A table takes a whole rally, or no series would ever reach its end.
  const taps = control.takesBalls ? 1 + Math.floor(random() * 6) : 1;
  for (const { x, y } of times(taps, control)) await page.touchscreen.tap(x, y);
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

for (const [lesson, { school, actions, meets, ...leanings }] of Object.entries(WALKS)) {
  test(`${actions} random actions ${lesson} raise no error, from seed ${SEED}`, async ({
    page,
    complaints,
  }) => {
    const random = seededRandom(SEED);
    const met = new Set<string>();
    await page.route(`${FEEDBACK_URL}/feedback`, (route) => route.fulfill({ status: 201 }));
    await launch(page, '/', school);

    for (let action = 1; action <= actions; action++) {
      await page.locator('h1:visible').first().waitFor();
      met.add(new URL(page.url()).pathname.split('/')[1]!);
      if (random() < 0.08) await pick(MISHAPS, random)(page, random);
      else {
        const reach = { ...leanings, draws: Array.from({ length: 5 }, random), met: [...met] };
        // A busy dialog offers nothing for a moment. A dead end times out here.
        const control = (await (await page.waitForFunction(reachForControl, reach)).jsonValue())!;
        met.add(control.kind);
        await touch(page, control, random);
      }
      expect(complaints, `after action ${action}, at ${page.url()}`).toEqual([]);
    }

    expect([...met]).toEqual(expect.arrayContaining(meets.split(' ')));
  });
}
