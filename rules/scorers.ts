export const SCORER_TYPES = ['exchanges', 'rear', 'side', 'smash'] as const;
export type ScorerType = (typeof SCORER_TYPES)[number];

export const LAYERS = ['exchange', 'point', 'winner'] as const;
export type Layer = (typeof LAYERS)[number];

export const IMPACT_KINDS = [...LAYERS, 'smashWon', 'smashLost', 'landed', 'out'] as const;
export type ImpactKind = (typeof IMPACT_KINDS)[number];

export type Mode = 'bonusDuration' | 'countDuration' | 'ratio';

export type ZoneId = 'rear' | 'left' | 'right' | 'deep' | 'half';

interface Scorer {
  /** What the drill trains. */
  aim: 'length' | 'width' | 'risk';
  /** The mode on offer beside the ratio. */
  timedMode: Exclude<Mode, 'ratio'>;
  /** The figure beside the ratio: the bonus score, or the number of balls. */
  headline: 'bonus' | 'count';
  /** What makes a ball a success. */
  hit: 'inZone' | 'won';
  missesInRatio: boolean;
  /** The kind of a ball on the table. With `layers`, each layer that is on is a kind. */
  goodKind: ImpactKind | 'layers';
  missKind: 'out' | 'smashLost';
  zones: readonly ZoneId[];
  sizeField: 'rearDepthPct' | 'sideWidthPct';
  defaultBonuses: Partial<Record<ZoneId, number>>;
  /** Where the zone can be switched off in favour of the whole half: how it starts. */
  zoneSwitch?: 'on' | 'off';
}

/** All that differs from one scorer to the next. */
export const SCORERS: Record<ScorerType, Scorer> = {
  exchanges: {
    aim: 'length',
    timedMode: 'bonusDuration',
    headline: 'bonus',
    hit: 'inZone',
    missesInRatio: false,
    goodKind: 'layers',
    missKind: 'out',
    zones: ['deep'],
    sizeField: 'rearDepthPct',
    defaultBonuses: { deep: 2, half: 1 },
    zoneSwitch: 'on',
  },
  rear: {
    aim: 'length',
    timedMode: 'bonusDuration',
    headline: 'bonus',
    hit: 'inZone',
    missesInRatio: true,
    goodKind: 'landed',
    missKind: 'out',
    zones: ['rear'],
    sizeField: 'rearDepthPct',
    defaultBonuses: { rear: 3 },
  },
  side: {
    aim: 'width',
    timedMode: 'bonusDuration',
    headline: 'bonus',
    hit: 'inZone',
    missesInRatio: true,
    goodKind: 'landed',
    missKind: 'out',
    zones: ['left', 'right'],
    sizeField: 'sideWidthPct',
    defaultBonuses: { left: 3, right: 3 },
  },
  smash: {
    aim: 'risk',
    timedMode: 'countDuration',
    headline: 'count',
    hit: 'won',
    missesInRatio: true,
    goodKind: 'smashWon',
    missKind: 'smashLost',
    zones: ['deep'],
    sizeField: 'rearDepthPct',
    defaultBonuses: { deep: 2, half: 1 },
    zoneSwitch: 'off',
  },
};

interface LayeredScorer {
  scorerType: ScorerType;
  layers: readonly Layer[];
}

export const asScorer = (value: unknown): ScorerType | undefined =>
  SCORER_TYPES.find((scorer) => scorer === value);

export const hasLayers = (scorer: ScorerType): boolean => SCORERS[scorer].goodKind === 'layers';

export const isLayer = (kind: ImpactKind): kind is Layer => LAYERS.some((layer) => layer === kind);

export const isMiss = (kind: ImpactKind): boolean => kind === 'out' || kind === 'smashLost';

/** The kinds that a session's balls can have. The first is that of a plain tap on the table. */
export function recordedKinds({ scorerType, layers }: LayeredScorer): readonly ImpactKind[] {
  const { goodKind, missKind } = SCORERS[scorerType];
  return [...(goodKind === 'layers' ? layers : [goodKind]), missKind];
}

export function buttonKinds(scorer: LayeredScorer): readonly ImpactKind[] {
  return hasLayers(scorer.scorerType) ? scorer.layers : recordedKinds(scorer);
}
