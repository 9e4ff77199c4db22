import { NO_CLASS } from '@/rules/class-names';
import {
  classNamed,
  resolveDrill,
  withChoices,
  type Drill,
  type DrillChoices,
  type SchoolClass,
} from '@/rules/classes';
import type { Thresholds } from '@/rules/levels';
import { SCORER_TYPES, type ScorerType } from '@/rules/scorers';
import type { Setup } from '@/rules/setup';
import type { ZoneConfig } from '@/rules/zones';

import type { Clock } from './ports';
import { openScorerDefaults, type ScorerDefaults } from './scorer-defaults';
import type { SettingsService } from './settings';
import { plainCodec } from './storage/codecs/codec';
import { openCollection, type Collection } from './storage/collection';
import * as format from './storage/formats/format-2';
import type { Damage, Storage } from './storage/storage';

/** Each class's own settings and table. */
export interface ClassService extends Collection<SchoolClass> {
  defaults: ScorerDefaults['state'];
  drillOf(className: string, scorer: ScorerType): Drill;
  /** From now on the class keeps the zones and setup that it follows today. */
  adoptDrill(className: string, scorer: ScorerType): void;
  saveSetup(className: string, scorer: ScorerType, setup: Setup): void;
  saveZones(className: string, zones: ZoneConfig, reach: 'thisClass' | 'allClasses'): void;
  /** `null` switches the levels off. */
  saveThresholds(className: string, scorer: ScorerType, thresholds: Thresholds | null): void;
  saveTable(className: string, table: readonly string[]): void;
}

/** What was set while the earlier record could not be read adds to it. */
function join(earlier: SchoolClass, later: SchoolClass): SchoolClass {
  return SCORER_TYPES.reduce(
    (joined, scorer) => withChoices(joined, scorer, later.drills[scorer] ?? {}),
    { ...earlier, table: later.table.length > 0 ? later.table : earlier.table },
  );
}

const hidesDrills = ({ collection, replaced }: Damage): boolean =>
  !replaced && ['classes', 'zones', 'setups'].includes(collection);

export function openClasses(
  storage: Storage,
  clock: Clock,
  settings: SettingsService,
): ClassService {
  const codec = plainCodec<SchoolClass>(format.schoolClass);
  const classes = openCollection(storage, { name: 'classes', codec, join });
  const defaults = openScorerDefaults(storage, settings, classes);
  const named = (className: string): SchoolClass => classNamed(classes.state.getState(), className);

  const drillOf = (className: string, scorer: ScorerType): Drill =>
    resolveDrill(scorer, named(className).drills[scorer], defaults.state.getState()[scorer]);

  function choose(className: string, scorer: ScorerType, choices: DrillChoices): void {
    defaults.choose(scorer, className === NO_CLASS ? choices : {});
    if (className !== NO_CLASS) void classes.put([withChoices(named(className), scorer, choices)]);
  }

  function adoptDrill(className: string, scorer: ScorerType): void {
    const own = named(className).drills[scorer];
    if (className === NO_CLASS || (own?.zones && own.setup)) return;
    // Defaults that stand in for unread settings must give way when those read again.
    if (storage.unreadValues().some(hidesDrills)) return;
    const { zones, setup } = drillOf(className, scorer);
    void classes.put([withChoices(named(className), scorer, { zones, setup })]);
  }

  return {
    ...classes,
    defaults: defaults.state,
    drillOf,
    adoptDrill,
    saveSetup(className, scorer, setup) {
      adoptDrill(className, scorer);
      choose(className, scorer, { setup });
    },
    saveZones(className, draft, reach) {
      const scorer = draft.scorerType;
      const zones = { ...draft, updatedAt: clock.now().toISOString() };
      adoptDrill(className, scorer);
      choose(className, scorer, { zones });
      if (reach === 'thisClass') return;
      defaults.choose(scorer, { zones });
      const withTheirOwn = classes.state.getState().filter(({ drills }) => drills[scorer]?.zones);
      void classes.put(withTheirOwn.map((other) => withChoices(other, scorer, { zones })));
    },
    saveThresholds(className, scorer, thresholds) {
      const areTheFirst = defaults.state.getState()[scorer]?.thresholds === undefined;
      if (thresholds && areTheFirst) defaults.choose(scorer, { thresholds });
      choose(className, scorer, { thresholds });
    },
    saveTable: (className, table) => void classes.put([{ ...named(className), table }]),
  };
}
