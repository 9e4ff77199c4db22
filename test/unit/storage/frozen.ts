import version1 from '@/test/fixtures/version-1.json';
import version2 from '@/test/fixtures/version-2.json';
import { createPhoneStore } from '@/test/stand-ins/phone-store';
import { launch } from '@/test/unit/support/app';

export const asStored = (values: object) =>
  Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)] as const);

/** A device as a released version left it. */
function frozenDevice(fixture: { store: object; secrets: Record<string, string> }) {
  const values = new Map(asStored(fixture.store));
  const storeWith = (...changes: (readonly [string, string])[]) =>
    createPhoneStore([...values, ...changes]);
  const storeJammed = (...keys: string[]) => Object.assign(storeWith(), { jammed: new Set(keys) });
  return {
    values,
    storeWith,
    storeJammed,
    launch: (store = storeWith()) =>
      launch(store, {
        secrets: createPhoneStore(Object.entries(fixture.secrets)),
        feedbackSender: undefined,
      }),
  };
}

export const VERSION_1 = frozenDevice(version1);
export const VERSION_2 = frozenDevice(version2);

export const holdsBalls = (key: string) => key.startsWith('rebond:impacts:');
export const holdsRecords = (key: string) => key !== 'rebond:format' && !holdsBalls(key);
