import * as v from 'valibot';

import * as format1 from '@/services/storage/formats/format-1';
import { DERIVED_PART, type Part } from '@/services/storage/formats/part';

import { upgradeOpenSession, upgradePage } from './sessions';
import { classesFrom, classInViewFrom, upgradeSettings, upgradeSetup } from './settings';
import { whenValid } from './when-valid';

const upgradePin = whenValid(format1.pin, (pin) => ({ ...pin, id: 'pin', slot: 0 }));

const upgradeMessage = whenValid(format1.feedbackMessage, ({ error = '', ...message }) => ({
  ...message,
  refusedWith: parseInt(error) || undefined,
}));

const each = (list: unknown, upgrade: (record: unknown) => unknown): unknown =>
  Array.isArray(list) ? list.map(upgrade) : list;

const CONTENT_UPGRADES: Record<string, (content: unknown) => object> = {
  players: (players) => ({ records: players }),
  zones: (zones) => ({ records: zones }),
  setups: (setups) => ({ records: each(setups, whenValid(format1.rememberedSetup, upgradeSetup)) }),
  settings: (settings) => ({ records: upgradeSettings(settings) }),
  pin: (pin) => ({ records: [upgradePin(pin)] }),
  feedback: (messages) => ({ records: each(messages, upgradeMessage) }),
  open: (session) => ({ records: [upgradeOpenSession(session)] }),
  sessions: upgradePage,
};

export function upgradeTo2(parts: readonly Part[]): Part[] {
  const valid = <T>(collection: string, schema: v.GenericSchema<unknown, T>): T[] =>
    parts
      .flatMap((part) => (part.collection === collection ? part.content : []))
      .flatMap((record) => (v.is(schema, record) ? [v.parse(schema, record)] : []));
  const setups = valid('setups', format1.rememberedSetup);
  const derived = {
    classes: classesFrom(valid('players', format1.player), valid('zones', format1.zones), setups),
    settings: classInViewFrom(setups),
  };

  return [
    ...Object.entries(derived)
      .filter(([, records]) => records.length > 0)
      .map(([collection, records]) => ({
        collection,
        number: DERIVED_PART,
        content: { version: 2, records },
      })),
    ...parts.map((part) => ({
      ...part,
      content: { version: 2, ...CONTENT_UPGRADES[part.collection]?.(part.content) },
    })),
  ];
}
