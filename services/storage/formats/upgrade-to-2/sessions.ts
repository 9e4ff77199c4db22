import * as v from 'valibot';

import * as format1 from '@/services/storage/formats/format-1';
import type * as format2 from '@/services/storage/formats/format-2';

import { whenValid } from './when-valid';

function upgradeConditions(
  old: v.InferOutput<typeof format1.conditions>,
): v.InferOutput<typeof format2.conditions> {
  const { scorerType, mode, durationSec, layers, configSnapshot } = old;
  const limit = durationSec
    ? ({ kind: 'time', durationSec } as const)
    : ({ kind: 'never' } as const);
  return { scorerType, mode, limit, layers, configSnapshot };
}

const endReasonOf = (elapsedSec: number, durationSec = Infinity): 'timeUp' | 'stopped' =>
  elapsedSec >= durationSec ? 'timeUp' : 'stopped';

export const upgradeOpenSession = whenValid(
  format1.openSession,
  (old): v.InferOutput<typeof format2.bout> => {
    const { id, playerId, opponentLabel: label, startedAt, state, elapsedMs } = old;
    return {
      ...upgradeConditions(old),
      id,
      startedAt,
      state,
      elapsedMs,
      sides: [{ sessionId: id, playerId, opponent: label ? { kind: 'typed', label } : undefined }],
      endReason: state === 'finished' ? endReasonOf(elapsedMs / 1000, old.durationSec) : undefined,
      endsSwapped: false,
      balls: old.impacts.map((ball, index) => [0, Number(old.named.includes(index)), ...ball]),
    };
  },
);

/** Rows were added as sessions were saved, so their order is already the order of play. */
export function upgradePage(page: unknown): object {
  if (!v.is(format1.sessionPage, page)) return {};
  const durations = page.conditions.map((conditions) =>
    v.is(format1.conditions, conditions) ? conditions.durationSec : undefined,
  );
  const upgradeRow = whenValid(format1.sessionRow, (row) => {
    const [, , , conditionsIndex, , elapsedSec] = row;
    return [...row, endReasonOf(elapsedSec, durations[conditionsIndex]), null, null, null];
  });
  return {
    shared: page.conditions.map(whenValid(format1.conditions, upgradeConditions)),
    records: page.rows.map(upgradeRow),
  };
}
