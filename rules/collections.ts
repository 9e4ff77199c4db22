/** Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Lowest first, by each measure in turn. Items that tie on all of them keep their order. */
export function rankedBy<Item>(
  items: readonly Item[],
  measuresOf: (item: Item) => readonly number[],
): Item[] {
  const firstGap = (a: readonly number[], b: readonly number[]): number =>
    a.map((measure, index) => measure - (b[index] ?? 0)).find(Boolean) ?? 0;
  return items
    .map((item) => ({ item, measures: measuresOf(item) }))
    .sort((a, b) => firstGap(a.measures, b.measures))
    .map(({ item }) => item);
}

/** One record for each id: the later one, in the place of the first. */
export function uniqueById<Item extends { id: string }>(items: readonly Item[]): Item[] {
  const byId = new Map<string, Item>();
  for (const item of items) byId.set(item.id, item);
  return [...byId.values()];
}
