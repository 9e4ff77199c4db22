import * as v from 'valibot';

import type { Part } from './part';
import { upgradeTo2 } from './upgrade-to-2';

/** Append only. Each is a pure step from one format to the next, the first from format 1. */
const UPGRADES: readonly ((parts: readonly Part[]) => Part[])[] = [upgradeTo2];

export const FORMAT_VERSION = UPGRADES.length + 1;

const versioned = v.object({ version: v.number() });

/** Only format 1 did not write its version into each value. */
export const versionOf = (content: unknown): number =>
  v.is(versioned, content) ? content.version : 1;

/** Each part goes by its own version, so a store may hold any mix of formats. */
export function upgradeParts(stored: readonly Part[]): readonly Part[] {
  return UPGRADES.reduce((parts, upgrade, index) => {
    const isDue = ({ content }: Part): boolean => versionOf(content) === index + 1;
    return [...upgrade(parts.filter(isDue)), ...parts.filter((part) => !isDue(part))];
  }, stored);
}
