const PREFIX = 'rebond:';
const IMPACTS_PREFIX = `${PREFIX}impacts:`;

export const FORMAT_KEY = `${PREFIX}format`;

export const COLLECTIONS = [
  'players',
  'classes',
  'zones',
  'setups',
  'settings',
  'pin',
  'feedback',
  'erased',
  'open',
  'sessions',
] as const;
export type CollectionName = (typeof COLLECTIONS)[number];

/** The pupils' work, as against what a teacher can set anew. */
export const isIrreplaceable = (collection: CollectionName): boolean =>
  collection === 'players' || collection === 'open' || collection === 'sessions';

/** Whether it may name a pupil or a class. In format 1 the setups named classes. */
export const concernsPupils = (collection: CollectionName): boolean =>
  isIrreplaceable(collection) || collection === 'classes' || collection === 'setups';

/** A collection is kept in numbered parts: pages for sessions, normally just part 0 otherwise. */
export const partKey = (collection: CollectionName, part: number): string =>
  `${PREFIX}${collection}:${part}`;

export const impactsKey = (sessionId: string): string => IMPACTS_PREFIX + sessionId;

const suffixes = (keys: readonly string[], prefix: string): string[] =>
  keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));

interface KeyIndex {
  partsOf(collection: CollectionName): number[];
  /** The ids of the sessions whose balls are stored. */
  impactOwners(): string[];
}

export function indexKeys(keys: readonly string[]): KeyIndex {
  const partKeys = keys.filter((key) => !key.startsWith(IMPACTS_PREFIX));
  return {
    partsOf: (collection) =>
      suffixes(partKeys, `${PREFIX}${collection}:`)
        .map(Number)
        .filter(Number.isInteger)
        .sort((a, b) => a - b),
    impactOwners: () => suffixes(keys, IMPACTS_PREFIX),
  };
}
