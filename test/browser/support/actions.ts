import type { Page } from '@playwright/test';

export const find = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true });

export const press = (page: Page, id: string) => find(page, id).tap();

/** Where a point of the unturned table is on the screen, once the table takes touches. */
export async function tableOnScreen(page: Page) {
  await find(page, 'table').hover({ trial: true });
  const box = (await find(page, 'table').boundingBox())!;
  return (x: number, y: number) => ({ x: box.x + x * box.width, y: box.y + (1 - y) * box.height });
}

export async function tapBalls(page: Page, ...points: (readonly [x: number, y: number])[]) {
  const toScreen = await tableOnScreen(page);
  for (const point of points) {
    const { x, y } = toScreen(...point);
    await page.touchscreen.tap(x, y);
  }
}

export async function typePin(page: Page, pin: string) {
  for (const digit of pin) await find(page, `key-${digit}`).last().tap();
}
