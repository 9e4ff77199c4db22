import { groupBy, rankedBy } from '@/rules/collections';

/** Leaves room for the odd rows that every real list has. */
export const NEARLY_ALL = 0.75;

/** From 0 to 1, and 0 of nothing. */
export function shareOf<Item>(items: readonly Item[], test: (item: Item) => boolean): number {
  return items.filter(test).length / Math.max(items.length, 1);
}

export function commonest<Value>(values: readonly Value[]): Value | undefined {
  const groups = [...groupBy(values, (value) => value).values()];
  return rankedBy(groups, (group) => [-group.length])[0]?.[0];
}

/** Whether an item that fails the test stands out: nearly all the others, and two at least, pass. */
export function isUsual<Item>(items: readonly Item[], test: (item: Item) => boolean): boolean {
  return items.filter(test).length >= Math.max(2, NEARLY_ALL * (items.length - 1));
}
