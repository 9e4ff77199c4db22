import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { fillWithDemo } from '@/dev/sample/demo';
import { openServices } from '@/services/services';
import { seed } from '@/test/browser/support/seed';

export interface Visit {
  page: Page;
  language: string;
  t: TFunction;
  /** Called on each screen, dialog, empty and error state. */
  stop: (name: string) => Promise<void>;
}

const LONG_NAMES = ['RAKOTOMALALA Emma', 'DE LA FONTAINE Marie-Charlotte'];

/** The demo, with two long names at its table. */
export async function openDemo({ page, language }: Visit, path: string) {
  await seed(
    page,
    async (device) => {
      await fillWithDemo(device);
      const { classes, players } = await openServices(device);
      const table = classes.state.getState().flatMap((schoolClass) => schoolClass.table);
      LONG_NAMES.forEach((name, place) => players.edit(table[place], { name, className: '4B' }));
    },
    language,
  );
  await page.goto(path);
}
