import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { end, sessionsOf, type Bout } from '@/rules/bout';
import { conditionsFor, resolveDrill, type Drill } from '@/rules/classes';
import { LANGUAGES } from '@/rules/language';
import type { Range } from '@/rules/numbers';
import { IMPACT_KINDS, SCORER_TYPES, type ScorerType } from '@/rules/scorers';
import {
  DURATION_RANGE,
  LIMIT_KINDS,
  modesOf,
  SERIES_RANGE,
  toggleLayer,
  type Setup,
} from '@/rules/setup';
import { nextTurn } from '@/rules/table';
import {
  BONUS_RANGE,
  COEFFICIENT_FIELDS,
  COEFFICIENT_RANGE,
  sizeOf,
  type ZoneConfig,
} from '@/rules/zones';
import { decodeBall, encodeBall } from '@/services/storage/codecs/balls';
import { boutCodec } from '@/services/storage/codecs/bouts';
import { plainCodec, type Codec } from '@/services/storage/codecs/codec';
import { sessionCodec } from '@/services/storage/codecs/sessions';
import * as format from '@/services/storage/formats/format-2';
import { launch, settingsOf } from '@/test/unit/support/app';
import { DEEP, LONG, running } from '@/test/unit/support/play';

import { readBack } from './read-back';

// A failure here means that a rule has outgrown the format. See docs/storage.md.

const valuesOf = ({ min, max, step }: Range) =>
  Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);

const everyValueOf = (field: string, range: Range) =>
  valuesOf(range).map((value) => ({ [field]: value }));

function everyZoneChoice(zones: ZoneConfig): Partial<ZoneConfig>[] {
  const size = sizeOf({ ...zones, deepZoneOn: true })!;
  const bonuses = Object.keys(zones.zoneBonuses).flatMap((zone) => everyValueOf(zone, BONUS_RANGE));
  return [
    { deepZoneOn: !zones.deepZoneOn },
    ...everyValueOf(size.field, size.range),
    ...bonuses.map((zoneBonuses) => ({ zoneBonuses })),
    ...Object.values(COEFFICIENT_FIELDS).flatMap((field) => everyValueOf(field, COEFFICIENT_RANGE)),
  ];
}

function everySetupChoice(scorer: ScorerType, { layers }: Setup): Partial<Setup>[] {
  const series = { mode: 'ratio', ratioLimit: 'balls' } as const;
  return [
    ...modesOf(scorer).flatMap((mode) => LIMIT_KINDS.map((ratioLimit) => ({ mode, ratioLimit }))),
    ...everyValueOf('durationSec', DURATION_RANGE),
    ...valuesOf(SERIES_RANGE).flatMap((balls) =>
      [1, balls].map((goal) => ({ ...series, balls, goal })),
    ),
    ...layers.map((layer) => ({ layers: toggleLayer(layers, layer) })),
  ];
}

function everyDrill(scorer: ScorerType): Drill[] {
  const { zones, setup } = resolveDrill(scorer);
  return [
    ...everyZoneChoice(zones).map((choice) => ({ setup, zones: { ...zones, ...choice } })),
    ...everySetupChoice(scorer, setup).map((choice) => ({ zones, setup: { ...setup, ...choice } })),
    { zones, setup, thresholds: [0.01, 100 / 3, 100] },
  ];
}

const boutOf = (drill: Drill): Bout =>
  end(running(drill.zones.scorerType, [DEEP, LONG], conditionsFor(drill, 1)));

function expectToFit<T>(codec: Codec<T>, records: readonly T[]) {
  expect(readBack(codec, records)).toEqual(records);
}

describe.each(SCORER_TYPES)('all that a teacher can choose for %s', (scorer) => {
  const drills = everyDrill(scorer);

  it("fits a class's record", () => {
    const classes = drills.map((drill) => ({ id: '4B', drills: { [scorer]: drill }, table: [] }));
    expectToFit<unknown>(plainCodec(format.schoolClass), classes);
  });

  it("fits the scorer's defaults", () => {
    const allZones = drills.map(({ zones }) => zones);
    const allSetups = drills.map(({ setup }) => ({ id: scorer, setup }));
    expectToFit(plainCodec(format.zones), allZones);
    expectToFit(plainCodec(format.defaultSetup), allSetups);
  });

  it('fits an open bout and a saved session', () => {
    const bouts = drills.map(boutOf);
    expectToFit(boutCodec, bouts);
    expectToFit(sessionCodec, bouts.flatMap(sessionsOf));
  });
});

it.each(IMPACT_KINDS)('a ball of the kind %s has a code of its own', (kind) => {
  const balls = [
    { kind, tSec: 0 },
    { kind, tSec: 1200, x: -0.15, y: 0 },
  ];
  expect(balls.map(encodeBall).map(decodeBall)).toEqual(balls);
});

it('every setting fits, with each language and each turn of the table', async () => {
  const defaults = Object.entries(settingsOf(await launch()));
  const settings = [
    ...defaults.map(([id, value]) => ({ id, value })),
    ...LANGUAGES.map((value) => ({ id: 'language', value })),
  ];
  for (let value = nextTurn(0); value !== 0; value = nextTurn(value))
    settings.push({ id: 'tableTurns', value });
  expectToFit<unknown>(plainCodec(format.setting), settings);
});

it('no format or upgrade imports code that may change', () => {
  const folder = 'services/storage/formats';
  const imports = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .flatMap(
      (file) => readFileSync(join(folder, file), 'utf8').match(/(?<=from ')@\/[^']+/g) ?? [],
    );
  expect(imports).not.toEqual([]);
  expect(imports.filter((path) => !path.startsWith(`@/${folder}/`))).toEqual([]);
});
