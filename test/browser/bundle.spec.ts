import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, WEB_BUILD } from './support/fixtures';

const builtFiles = (ending: string) =>
  readdirSync(WEB_BUILD, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(ending))
    .map((file) => readFileSync(join(WEB_BUILD, file), 'utf8'));

test('no script uses a lookbehind or a static block, which Safari 15.4 cannot read', () => {
  const found = builtFiles('.js').flatMap(
    (script) => script.match(/(\(\?<[=!]|\bstatic\{).{30}/g) ?? [],
  );
  expect(found).toEqual([]);
});

test('the production bundle holds nothing from dev/, test/ or server/', () => {
  const sources = builtFiles('.js.map').flatMap((map): string[] => JSON.parse(map).sources);

  expect(sources, 'the build has source maps').toContain('/app/root.tsx');
  expect(sources.filter((source) => /^\/(dev|test|server)\//.test(source))).toEqual([]);
});
