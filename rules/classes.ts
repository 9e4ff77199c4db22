import type { Thresholds } from './levels';
import type { ScorerType } from './scorers';
import type { Conditions } from './session';
import { defaultSetup, limitOf, type Setup } from './setup';
import { defaultConfig, type ZoneConfig } from './zones';

/** How a class plays one scorer, and how it is marked. */
export interface Drill {
  zones: ZoneConfig;
  setup: Setup;
  thresholds?: Thresholds;
}

/** The parts of a drill that have been set. Thresholds of `null` switch the levels off. */
export type DrillChoices = Partial<Omit<Drill, 'thresholds'>> & { thresholds?: Thresholds | null };

/** Players name their class, so the class's name is its id. */
export interface SchoolClass {
  id: string;
  drills: Partial<Record<ScorerType, DrillChoices>>;
  /** The ids of the pupils at this device's table. */
  table: readonly string[];
}

/** A class has a record only once something has been set for it. */
export const classNamed = (classes: readonly SchoolClass[], name: string): SchoolClass =>
  classes.find(({ id }) => id === name) ?? { id: name, drills: {}, table: [] };

/** Each part is the class's own, or else the scorer's default, or else the one built in. */
export function resolveDrill(
  scorer: ScorerType,
  own: DrillChoices = {},
  defaults: DrillChoices = {},
): Drill {
  const thresholds = own.thresholds === undefined ? defaults.thresholds : own.thresholds;
  return {
    zones: own.zones ?? defaults.zones ?? defaultConfig(scorer),
    setup: own.setup ?? defaults.setup ?? defaultSetup(scorer),
    thresholds: thresholds ?? undefined,
  };
}

export function withChoices(
  schoolClass: SchoolClass,
  scorer: ScorerType,
  choices: DrillChoices,
): SchoolClass {
  const { drills } = schoolClass;
  return { ...schoolClass, drills: { ...drills, [scorer]: { ...drills[scorer], ...choices } } };
}

export function conditionsFor({ zones, setup }: Drill, playerCount: number): Conditions {
  return {
    scorerType: zones.scorerType,
    mode: setup.mode,
    limit: limitOf(setup, playerCount),
    layers: setup.layers,
    configSnapshot: zones,
  };
}
