import { format } from 'node:util';

// Only Metro can compile it, so `className` gives no styles here.
jest.mock('@/global.css', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// With an empty cache, the first test of a file also compiles what React Native loads lazily.
jest.setTimeout(300_000);

// React takes a stack trace for every element, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10;

let warnings: string[];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 9, 6, 10) });
  warnings = [];
  for (const level of ['warn', 'error'] as const)
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
});

afterEach(() => {
  jest.clearAllTimers();
  expect(warnings).toEqual([]);
});
