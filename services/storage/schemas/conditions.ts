import * as v from 'valibot';

import { snap, type Range } from '@/rules/numbers';
import { LAYERS, SCORERS } from '@/rules/scorers';
import { DURATION_RANGE, MODES } from '@/rules/setup';
import { BONUS_RANGE, COEFFICIENT_RANGE, DEPTH_RANGE, WIDTH_RANGE, ZONE_IDS } from '@/rules/zones';
import type { Schema } from '@/services/storage/storage';

const within = (range: Range): Schema<number> =>
  v.pipe(
    v.number(),
    v.check((value) => snap(value, range) === value),
  );

export const zoneConfigSchema = v.object({
  id: v.string(),
  scorerType: v.picklist(SCORERS),
  rearDepthPct: within(DEPTH_RANGE),
  sideWidthPct: within(WIDTH_RANGE),
  deepZoneOn: v.boolean(),
  zoneBonuses: v.record(v.picklist(ZONE_IDS), within(BONUS_RANGE)),
  coefExchange: within(COEFFICIENT_RANGE),
  coefPoint: within(COEFFICIENT_RANGE),
  coefWinner: within(COEFFICIENT_RANGE),
  updatedAt: v.optional(v.string()),
});

export const setupSchema = v.object({
  mode: v.picklist(MODES),
  durationSec: v.optional(within(DURATION_RANGE)),
  layers: v.array(v.picklist(LAYERS)),
});

export const conditionsSchema = v.object({
  ...setupSchema.entries,
  scorerType: v.picklist(SCORERS),
  configSnapshot: zoneConfigSchema,
});
