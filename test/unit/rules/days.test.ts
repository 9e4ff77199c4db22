import { dayOf, startedOn } from '@/rules/days';

const aroundTheTwelfth = [
  new Date(2027, 0, 11, 23, 59, 59, 999),
  new Date(2027, 0, 12),
  new Date(2027, 0, 12, 23, 59, 59, 999),
  new Date(2027, 0, 13),
].map((date) => ({ startedAt: date.toISOString() }));

it("changes the day at the device's midnight", () => {
  const days = aroundTheTwelfth.map(({ startedAt }) => dayOf(startedAt));
  expect(days).toEqual(['2027-01-11', '2027-01-12', '2027-01-12', '2027-01-13']);
});

it("finds a day's sessions, from its first millisecond to its last", () => {
  expect(startedOn('2027-01-12', aroundTheTwelfth)).toEqual(aroundTheTwelfth.slice(1, 3));
});
