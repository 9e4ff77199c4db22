import * as v from 'valibot';

// Frozen: devices hold data in these shapes. Never edit them, and import no rule.

const date = v.custom<string>((text) => typeof text === 'string' && !isNaN(Date.parse(text)));

// One check for a whole list of numbers: a schema for each slows the launch.
const isWholeNumbers = (list: unknown, ...lengths: number[]): boolean =>
  Array.isArray(list) && lengths.includes(list.length) && list.every(Number.isInteger);

export const wholeNumbers = (...lengths: number[]): v.GenericSchema<readonly number[]> =>
  v.custom<readonly number[]>((list) => isWholeNumbers(list, ...lengths));

export const scorer = v.picklist(['exchanges', 'rear', 'side', 'smash']);

export const player = v.object({
  id: v.string(),
  name: v.string(),
  className: v.optional(v.string()),
  createdAt: v.string(),
  deleted: v.boolean(),
});

export const zones = v.object({
  id: v.string(),
  scorerType: scorer,
  rearDepthPct: v.pipe(v.number(), v.minValue(1), v.maxValue(100)),
  sideWidthPct: v.pipe(v.number(), v.minValue(1), v.maxValue(50)),
  deepZoneOn: v.boolean(),
  zoneBonuses: v.record(v.picklist(['rear', 'left', 'right', 'deep', 'half']), v.number()),
  coefExchange: v.number(),
  coefPoint: v.number(),
  coefWinner: v.number(),
  updatedAt: v.optional(v.string()),
});

export const setup = v.object({
  mode: v.picklist(['bonusDuration', 'ratio', 'countDuration']),
  durationSec: v.optional(v.pipe(v.number(), v.minValue(1))),
  layers: v.pipe(v.array(v.picklist(['exchange', 'point', 'winner'])), v.readonly()),
});

export const rememberedSetup = v.object({ id: scorer, setup, className: v.optional(v.string()) });

export const thresholds = v.pipe(v.strictTuple([v.number(), v.number(), v.number()]), v.readonly());

export const settings = v.object({
  language: v.picklist(['fr', 'en']),
  soundOn: v.boolean(),
  tableTurns: v.picklist([0, 1, 2, 3]),
  thresholds: v.record(scorer, thresholds),
  pinHint: v.picklist(['notYet', 'due', 'dismissed']),
});

export const pin = v.object({
  isSet: v.boolean(),
  recoveryHash: v.optional(v.string()),
  wrongTries: v.number(),
  waitSec: v.number(),
});

export const feedbackMessage = v.object({
  id: v.string(),
  text: v.string(),
  createdAt: date,
  status: v.picklist(['queued', 'sent', 'failed']),
  error: v.optional(v.string()),
});

export const conditions = v.object({ ...setup.entries, scorerType: scorer, configSnapshot: zones });

/** Each is `[kind, second, x, y]`, with x and y in thousandths, or just `[kind, second]`. */
export const balls = v.array(wholeNumbers(2, 4));

export const openSession = v.object({
  ...conditions.entries,
  id: v.string(),
  playerId: v.string(),
  opponentLabel: v.optional(v.string()),
  startedAt: date,
  state: v.picklist(['running', 'paused', 'finished']),
  elapsedMs: v.pipe(v.number(), v.minValue(0)),
  impacts: balls,
  named: v.array(v.number()),
});

export const sessionPage = v.object({
  conditions: v.array(v.unknown()),
  rows: v.array(v.unknown()),
});

export const sessionRow = v.strictTuple([
  v.string(), // id
  v.string(), // player's id
  v.nullable(v.string()), // opponent, as typed
  v.number(), // index in the page's conditions
  date, // start
  v.number(), // seconds played
  v.number(), // bonus score
  v.number(), // balls in a zone
  wholeNumbers(7), // balls by kind
  wholeNumbers(9), // balls by cell of the grid
  wholeNumbers(4), // net, long, wide, no position
]);
