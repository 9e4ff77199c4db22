import type { InferOutput } from 'valibot';

import { opponentIdOf, pupilOpponent, type Opponent } from '@/rules/lineup';
import { percent } from '@/rules/numbers';
import { conditionsOf, type Conditions, type Session } from '@/rules/session';
import { noBalls, ratioCounts } from '@/rules/tally';
import * as format from '@/services/storage/formats/format-2';

import { KINDS_BY_CODE } from './balls';
import { validated, type Codec } from './codec';

type Row = InferOutput<typeof format.sessionRow>;

function toRow(session: Session, conditionsIndex: number): Row {
  const { cells, misses, unplaced } = session.placement;
  return [
    session.id,
    session.playerId,
    session.opponent?.kind === 'typed' ? session.opponent.label : null,
    conditionsIndex,
    session.startedAt,
    session.elapsedSec,
    session.bonusScore,
    session.inZone,
    KINDS_BY_CODE.map((kind) => session.counts[kind]),
    cells,
    [misses.net, misses.long, misses.wide, unplaced],
    session.endReason,
    opponentIdOf(session) ?? null,
    session.observerId ?? null,
    session.pairedId ?? null,
  ];
}

function opponentFrom(playerId: string | null, label: string | null): Opponent | undefined {
  if (playerId !== null) return pupilOpponent(playerId);
  return label === null ? undefined : { kind: 'typed', label };
}

function fromRow(row: Row, shared: readonly (Conditions | undefined)[]): Session | undefined {
  const [
    id,
    playerId,
    opponentLabel,
    conditionsIndex,
    startedAt,
    elapsedSec,
    bonusScore,
    inZone,
    byKind,
    cells,
    [net = 0, long = 0, wide = 0, unplaced = 0],
    endReason,
    opponentId,
    observerId,
    pairedId,
  ] = row;
  const conditions = shared[conditionsIndex];
  if (!conditions) return undefined;
  const { scorerType, mode, limit, layers, configSnapshot } = conditions;
  const counts = noBalls();
  KINDS_BY_CODE.forEach((kind, code) => (counts[kind] = byKind[code] ?? 0));
  return {
    id,
    playerId,
    opponent: opponentFrom(opponentId, opponentLabel),
    observerId: observerId ?? undefined,
    pairedId: pairedId ?? undefined,
    scorerType,
    mode,
    limit,
    layers,
    configSnapshot,
    startedAt,
    elapsedSec,
    endReason,
    bonusScore,
    ratio: percent(ratioCounts({ scorerType, counts, inZone })),
    inZone,
    counts,
    placement: { cells, misses: { net, long, wide }, unplaced },
  };
}

/** A whole class plays under the same conditions, so a page holds each set of them once. */
export const sessionCodec: Codec<Session> = {
  decoder(stored) {
    const shared = stored.map((conditions) => validated(format.conditions, conditions));
    return (record) => {
      const row = validated(format.sessionRow, record);
      return row && fromRow(row, shared);
    };
  },
  encode(sessions) {
    const shared: Conditions[] = [];
    const indexes = new Map<string, number>();
    const records = sessions.map((session) => {
      const conditions = conditionsOf(session);
      const text = JSON.stringify(conditions);
      const index = indexes.get(text) ?? shared.push(conditions) - 1;
      indexes.set(text, index);
      return toRow(session, index);
    });
    return { shared, records };
  },
};
