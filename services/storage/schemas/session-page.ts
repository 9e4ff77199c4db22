import * as v from 'valibot';

import { percent } from '@/rules/numbers';
import { CELLS } from '@/rules/placement';
import { IMPACT_KINDS } from '@/rules/scorers';
import type { Conditions, Session } from '@/rules/session';
import { noBalls, ratioCounts } from '@/rules/tally';
import type { Schema } from '@/services/storage/storage';

import { conditionsSchema } from './conditions';
import { dateSchema } from './date';

// One check for the whole list: a schema for each number slows the launch.
const countsSchema = (length: number): Schema<readonly number[]> =>
  v.custom<readonly number[]>(
    (value) => Array.isArray(value) && value.length === length && value.every(Number.isInteger),
  );

type Row = [
  id: string,
  playerId: string,
  opponentLabel: string | null,
  conditionsIndex: number,
  startedAt: string,
  elapsedSec: number,
  bonusScore: number,
  inZone: number,
  countsByKind: readonly number[],
  cells: readonly number[],
  netLongWideUnplaced: readonly number[],
];

const rowSchema: Schema<Row> = v.strictTuple([
  v.string(),
  v.string(),
  v.nullable(v.string()),
  v.number(),
  dateSchema,
  v.number(),
  v.number(),
  v.number(),
  countsSchema(IMPACT_KINDS.length),
  countsSchema(CELLS.length),
  countsSchema(4),
]);

function toRow(session: Session, conditionsIndex: number): Row {
  const { cells, misses, unplaced } = session.placement;
  return [
    session.id,
    session.playerId,
    session.opponentLabel ?? null,
    conditionsIndex,
    session.startedAt,
    session.elapsedSec,
    session.bonusScore,
    session.inZone,
    IMPACT_KINDS.map((kind) => session.counts[kind]),
    cells,
    [misses.net, misses.long, misses.wide, unplaced],
  ];
}

function fromRow(row: Row, shared: readonly Conditions[]): Session {
  const [
    id,
    playerId,
    opponent,
    index,
    startedAt,
    elapsedSec,
    bonusScore,
    inZone,
    byKind,
    cells,
    offTable,
  ] = row;
  const [net = 0, long = 0, wide = 0, unplaced = 0] = offTable;
  const conditions = shared[index];
  if (!conditions) throw new Error(`Session ${id} has no conditions`);
  const { scorerType, mode, durationSec, layers, configSnapshot } = conditions;
  const counts = noBalls();
  IMPACT_KINDS.forEach((kind, place) => (counts[kind] = byKind[place] ?? 0));
  return {
    id,
    playerId,
    opponentLabel: opponent ?? undefined,
    scorerType,
    mode,
    durationSec,
    layers,
    configSnapshot,
    state: 'saved',
    startedAt,
    elapsedSec,
    bonusScore,
    ratio: percent(ratioCounts({ scorerType, counts, inZone })),
    inZone,
    counts,
    placement: { cells, misses: { net, long, wide }, unplaced },
  };
}

/** A whole class plays under the same conditions, so a page holds each set of them once. */
export function encodeSessionPage(sessions: readonly Session[]): unknown {
  const conditions: Conditions[] = [];
  const indexes = new Map<string, number>();
  const rows = sessions.map((session) => {
    const { scorerType, mode, durationSec, layers, configSnapshot } = session;
    const own = { scorerType, mode, durationSec, layers, configSnapshot };
    const text = JSON.stringify(own);
    const index = indexes.get(text) ?? conditions.push(own) - 1;
    indexes.set(text, index);
    return toRow(session, index);
  });
  return { conditions, rows };
}

export const sessionPageSchema: Schema<readonly Session[]> = v.pipe(
  v.object({ conditions: v.array(conditionsSchema), rows: v.array(rowSchema) }),
  v.transform(({ conditions, rows }) => rows.map((row) => fromRow(row, conditions))),
);
