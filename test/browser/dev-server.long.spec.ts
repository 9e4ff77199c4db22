import { spawn } from 'node:child_process';

import { find } from './support/actions';
import { expect, test } from './support/fixtures';

const PORTS = { dev: 18418, demo: 18419, start: 18420 };

// One bundler at a time.
test.describe.configure({ mode: 'default' });
test.use({ serviceWorkers: 'allow' });

for (const [script, port] of Object.entries(PORTS)) {
  test(`npm run ${script} serves the app, with no service worker`, async ({ page, request }) => {
    const address = `http://localhost:${port}`;
    const server = spawn('npm', ['run', script, '--', '--port', String(port)], {
      env: { ...process.env, BROWSER: 'none', CI: 'true' },
      stdio: 'ignore',
      detached: true,
    });
    try {
      await page.addInitScript(() => {
        navigator.serviceWorker.register = () =>
          new Promise(() => console.error('A service worker was registered'));
      });
      await page.clock.install();
      await expect(() => request.get(address)).toPass({ timeout: 120_000 });
      await page.goto(address);
      await expect(find(page, 'scorer-rear')).toBeVisible();
      await page.clock.runFor(10_000);
    } finally {
      process.kill(-server.pid!);
    }
  });
}
