import * as v from 'valibot';

import * as format1 from './format-1';

// Frozen: devices hold data in these shapes. Never edit them, and import no rule.

export const { player, zones, balls } = format1;

const { mode, layers } = format1.setup.entries;
const positive = v.pipe(v.number(), v.minValue(1));

/** Every value of a collection has this shape. Its records are checked one by one. */
export const envelope = v.object({
  version: v.literal(2),
  records: v.array(v.unknown()),
  /** What several records have in common, and point to by index. */
  shared: v.optional(v.array(v.unknown()), []),
  /** Records that could not be read, kept as they were found. */
  setAside: v.optional(v.array(v.unknown()), []),
});

const setup = v.object({
  mode,
  ratioLimit: v.picklist(['time', 'balls', 'never']),
  durationSec: positive,
  balls: positive,
  goal: v.optional(positive),
  layers,
});

export const defaultSetup = v.object({ id: format1.scorer, setup });

export const schoolClass = v.object({
  id: v.string(),
  drills: v.record(
    format1.scorer,
    v.partial(v.object({ zones, setup, thresholds: v.nullable(format1.thresholds) })),
  ),
  table: v.array(v.string()),
});

export const setting = v.variant('id', [
  v.object({ id: v.literal('language'), value: format1.settings.entries.language }),
  v.object({ id: v.literal('tableTurns'), value: format1.settings.entries.tableTurns }),
  v.object({ id: v.picklist(['soundOn', 'bothPlayers', 'checklistHidden']), value: v.boolean() }),
  v.object({ id: v.literal('classInView'), value: v.string() }),
  v.object({ id: v.literal('damageSeen'), value: v.array(v.string()) }),
  v.object({
    id: v.picklist(format1.scorer.options.map((scorer) => `thresholds.${scorer}` as const)),
    value: v.nullable(format1.thresholds),
  }),
]);

export const pin = v.object({
  ...format1.pin.entries,
  id: v.literal('pin'),
  slot: v.picklist([0, 1]),
  removedBy: v.optional(v.picklist(['code', 'wait'])),
});

export const feedbackMessage = v.object({
  ...v.omit(format1.feedbackMessage, ['error']).entries,
  refusedWith: v.optional(v.number()),
});

export const erasedPlayer = v.object({ id: v.string() });

export const conditions = v.object({
  scorerType: format1.scorer,
  mode,
  limit: v.variant('kind', [
    v.object({ kind: v.literal('time'), durationSec: positive }),
    v.object({ kind: v.literal('balls'), balls: positive, goal: v.optional(positive) }),
    v.object({ kind: v.literal('never') }),
  ]),
  layers,
  configSnapshot: zones,
});

const endReason = v.picklist(['timeUp', 'seriesDone', 'stopped']);

const side = v.object({
  sessionId: v.string(),
  playerId: v.string(),
  opponent: v.optional(
    v.variant('kind', [
      v.object({ kind: v.literal('pupil'), playerId: v.string() }),
      v.object({ kind: v.literal('typed'), label: v.string() }),
    ]),
  ),
  observerId: v.optional(v.string()),
});

export const bout = v.object({
  ...conditions.entries,
  ...v.pick(format1.openSession, ['id', 'startedAt', 'state', 'elapsedMs']).entries,
  sides: v.pipe(v.array(side), v.minLength(1), v.maxLength(2)),
  endReason: v.optional(endReason),
  endsSwapped: v.boolean(),
  /** Each is the hitter's place in `sides`, 1 if it was named, and then a saved ball's numbers. */
  balls: v.array(format1.wholeNumbers(4, 6)),
});

export const sessionRow = v.strictTuple([
  ...format1.sessionRow.items,
  endReason,
  v.nullable(v.string()), // opponent's id
  v.nullable(v.string()), // observer's id
  v.nullable(v.string()), // the id of the opponent's session
]);
