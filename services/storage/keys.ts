const PREFIX = 'rebond:';
const IMPACTS_PREFIX = `${PREFIX}impacts:`;

export const FORMAT_KEY = `${PREFIX}format`;

export type Collection =
  'players' | 'zones' | 'setups' | 'settings' | 'pin' | 'feedback' | 'open' | 'sessions';

/** A collection is kept in numbered parts: pages for sessions, normally just part 0 otherwise. */
export const partKey = (collection: Collection, part: number): string =>
  `${PREFIX}${collection}:${part}`;

export const impactsKey = (sessionId: string): string => IMPACTS_PREFIX + sessionId;

const suffixes = (keys: readonly string[], prefix: string): string[] =>
  keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));

export const partsAmong = (keys: readonly string[], collection: Collection): number[] =>
  suffixes(keys, `${PREFIX}${collection}:`)
    .map(Number)
    .filter(Number.isInteger)
    .sort((a, b) => a - b);

export const impactOwnersAmong = (keys: readonly string[]): string[] =>
  suffixes(keys, IMPACTS_PREFIX);
