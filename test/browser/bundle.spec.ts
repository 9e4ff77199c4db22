import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, WEB_BUILD } from './support/fixtures';

const builtFiles = (ending: string) =>
  readdirSync(WEB_BUILD, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(ending))
    .map((file) => readFileSync(join(WEB_BUILD, file), 'utf8'));

test('each script asks to be compiled as it arrives', () => {
  const firstLines = builtFiles('.js').map((script) => script.split('\n')[0]);
  expect([...new Set(firstLines)]).toEqual(['//# allFunctionsCalledOnLoad']);
});

test('the production bundle holds nothing from dev/, test/ or server/', () => {
  const sources = builtFiles('.js.map').flatMap((map): string[] => JSON.parse(map).sources);

  expect(sources, 'the build has source maps').toContain('/app/root.tsx');
  expect(sources.filter((source) => /^\/(dev|test|server)\//.test(source))).toEqual([]);
});
