import { spawn } from 'node:child_process';

import { find } from './support/actions';
import { expect, test } from './support/fixtures';

const ADDRESS = new URL('http://localhost:18418');

test('npm run dev serves the app', async ({ page, request }) => {
  const server = spawn('npm', ['run', 'dev', '--', '--port', ADDRESS.port], {
    env: { ...process.env, BROWSER: 'none', CI: 'true' },
    stdio: 'ignore',
    detached: true,
  });
  try {
    await expect(() => request.get(ADDRESS.href)).toPass({ timeout: 120_000 });
    await page.goto(ADDRESS.href);
    await expect(find(page, 'scorer-rear')).toBeVisible();
  } finally {
    process.kill(-server.pid!);
  }
});
