import { waitAfter } from '@/rules/pin';

it('has no wait before the fifth wrong try', () => {
  expect([0, 1, 4].map(waitAfter)).toEqual([0, 0, 0]);
});

it('then grows from 30 seconds to 5 minutes, and stays there', () => {
  expect([5, 6, 7, 8, 9, 5000].map(waitAfter)).toEqual([30, 60, 120, 240, 300, 300]);
});
