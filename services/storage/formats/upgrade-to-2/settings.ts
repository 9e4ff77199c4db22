import type { InferOutput } from 'valibot';

import * as format1 from '@/services/storage/formats/format-1';
import type * as format2 from '@/services/storage/formats/format-2';

import { whenValid } from './when-valid';

type OldSetup = InferOutput<typeof format1.rememberedSetup>;

export function upgradeSetup({ id, setup }: OldSetup): InferOutput<typeof format2.defaultSetup> {
  const ratioLimit = setup.durationSec ? 'time' : 'never';
  return { id, setup: { ...setup, ratioLimit, durationSec: setup.durationSec ?? 240, balls: 10 } };
}

export const upgradeSettings = whenValid(format1.settings, ({ thresholds, pinHint, ...kept }) => [
  ...Object.entries(kept).map(([id, value]) => ({ id, value })),
  ...Object.entries(thresholds).map(([scorer, value]) => ({ id: `thresholds.${scorer}`, value })),
  { id: 'checklistHidden', value: pinHint === 'dismissed' },
]);

/** Each scorer remembered a class of its own. The first serves all four. */
export function classInViewFrom(
  setups: readonly OldSetup[],
): InferOutput<typeof format2.setting>[] {
  const value = setups.find(({ className }) => className)?.className;
  return value ? [{ id: 'classInView', value }] : [];
}

/** Every class gets, as its own, the zones and setups that served the whole device. */
export function classesFrom(
  players: readonly InferOutput<typeof format1.player>[],
  zones: readonly InferOutput<typeof format1.zones>[],
  setups: readonly OldSetup[],
): InferOutput<typeof format2.schoolClass>[] {
  const drills = Object.fromEntries(
    format1.scorer.options.map((scorer) => [
      scorer,
      {
        zones: zones.findLast(({ scorerType }) => scorerType === scorer),
        setup: setups.map(upgradeSetup).findLast(({ id }) => id === scorer)?.setup,
      },
    ]),
  );
  const names = new Set(players.flatMap(({ className }) => className ?? []));
  return [...names].map((id) => ({ id, drills, table: [] }));
}
