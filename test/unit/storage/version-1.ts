import frozen from '@/test/fixtures/version-1.json';
import { createPhoneStore, type PhoneStore } from '@/test/stand-ins/phone-store';
import { launch } from '@/test/unit/support/app';

export const VERSION_1 = new Map(
  Object.entries(frozen.store).map(([key, value]) => [key, JSON.stringify(value)]),
);

export const version1With = (key: string, value: string) =>
  createPhoneStore([...VERSION_1, [key, value]]);

export const launchVersion1 = (store: PhoneStore = createPhoneStore(VERSION_1)) =>
  launch(store, {
    secrets: createPhoneStore(Object.entries(frozen.secrets)),
    feedbackSender: undefined,
  });
