import { seededRandom } from '@/dev/sample/random';
import type { Device } from '@/services/ports';
import { openServices } from '@/services/services';
import { find, pressEach } from '@/test/browser/support/actions';
import { seed, storeInBrowser } from '@/test/browser/support/seed';
import { planOf } from '@/test/unit/support/play';

import type { Visit } from './visit';

async function fillSession(device: Device) {
  const { players, live } = await openServices(device);
  const [player] = players.add([{ name: 'ROY Iris' }, { name: 'BLANC Hugo' }]);
  live.start(planOf('rear'), [{ playerId: player.id }]);
  const random = seededRandom(1);
  for (let ball = 0; ball < 500; ball++) live.recorder().tap({ x: random(), y: random() }, 0);
  live.pause();
}

export async function mishaps({ page, language, t, stop }: Visit) {
  async function openInto(cause: 'crash' | 'newerData' | 'noStorage' | 'otherTab') {
    await page.goto('/players');
    await page.getByText(t(`error.${cause}.title`)).waitFor();
    await stop(cause);
  }

  await seed(page, fillSession, language);
  await page.goto('/');
  await page.getByText(t('live.full.title')).waitFor();
  await stop('full session');
  await pressEach(page, 'end', 'save');
  await find(page, 'see-all').waitFor();

  await storeInBrowser(page, [['rebond:zones:0', '{']]);
  await page.goto('/players');
  await page.getByRole('alert').waitFor();
  await stop('damaged data');

  await page.addInitScript(() => {
    // Players cannot be sorted, and React's report of it is expected.
    Reflect.deleteProperty(String.prototype, 'replaceAll');
    console.error = () => undefined;
  });
  await openInto('crash');
  await storeInBrowser(page, [['rebond:format', '{"version":99}']]);
  await openInto('newerData');
  await page.addInitScript(() => Reflect.deleteProperty(IDBDatabase.prototype, 'transaction'));
  await openInto('noStorage');
  await page.addInitScript(
    () => void navigator.locks.request('rebond', () => new Promise(() => {})),
  );
  await openInto('otherTab');
}
