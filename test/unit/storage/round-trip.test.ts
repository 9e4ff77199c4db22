import * as v from 'valibot';

import { pause, summarise } from '@/rules/session';
import { encodeOpenSession, openSessionSchema } from '@/services/storage/schemas/open-session';
import { encodeSessionPage, sessionPageSchema } from '@/services/storage/schemas/session-page';
import { anySession, forAll } from '@/test/unit/support/properties';

const throughJson = (value: unknown) => JSON.parse(JSON.stringify(value));

it('gives every ball of an open session the same place, zone and bonus again', () => {
  forAll(anySession, (session) => {
    const stored = throughJson(encodeOpenSession(session));
    expect(v.parse(openSessionSchema, stored)).toEqual(pause(session));
  });
});

it('gives a saved session the same figures again', () => {
  forAll(anySession, (session) => {
    const page = [{ ...summarise(session), state: 'saved' as const }];
    expect(v.parse(sessionPageSchema, throughJson(encodeSessionPage(page)))).toEqual(page);
  });
});
