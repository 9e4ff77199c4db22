import * as v from 'valibot';

import { LANGUAGES } from '@/rules/language';
import { SCORERS } from '@/rules/scorers';
import { QUARTER_TURNS } from '@/rules/table';

import { setupSchema, zoneConfigSchema } from './conditions';
import { dateSchema } from './date';

// The collections that are stored just as they stand in memory.

export const playersSchema = v.array(
  v.object({
    id: v.string(),
    name: v.string(),
    className: v.optional(v.string()),
    createdAt: v.string(),
    deleted: v.boolean(),
  }),
);

export const zonesSchema = v.array(zoneConfigSchema);

export const setupsSchema = v.array(
  v.object({ id: v.picklist(SCORERS), setup: setupSchema, className: v.optional(v.string()) }),
);

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  soundOn: v.boolean(),
  tableTurns: v.picklist(QUARTER_TURNS),
  thresholds: v.record(v.picklist(SCORERS), v.strictTuple([v.number(), v.number(), v.number()])),
  pinHint: v.picklist(['notYet', 'due', 'dismissed']),
});

export const pinSchema = v.object({
  isSet: v.boolean(),
  recoveryHash: v.optional(v.string()),
  wrongTries: v.number(),
  waitSec: v.number(),
});

export const feedbackSchema = v.array(
  v.object({
    id: v.string(),
    text: v.string(),
    createdAt: dateSchema,
    status: v.picklist(['queued', 'sent', 'failed']),
    error: v.optional(v.string()),
  }),
);
