import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, WEB_BUILD } from './support/fixtures';

test('the production bundle holds nothing from dev/, test/ or server/', () => {
  const sources = readdirSync(WEB_BUILD, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.js.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(join(WEB_BUILD, file), 'utf8')).sources);

  expect(sources, 'the build has source maps').toContain('/app/root.tsx');
  expect(sources.filter((source) => /^\/(dev|test|server)\//.test(source))).toEqual([]);
});
