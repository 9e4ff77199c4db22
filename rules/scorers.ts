export const SCORERS = ['exchanges', 'rear', 'side', 'smash'] as const;
export type ScorerType = (typeof SCORERS)[number];

export const LAYERS = ['exchange', 'point', 'winner'] as const;
export type Layer = (typeof LAYERS)[number];

/** Stored data names a kind by its place here: add new kinds at the end. */
export const IMPACT_KINDS = [...LAYERS, 'smashWon', 'smashLost', 'landed', 'out'] as const;
export type ImpactKind = (typeof IMPACT_KINDS)[number];

interface Scorer {
  scorerType: ScorerType;
  layers: readonly Layer[];
}

export const asScorer = (value: unknown): ScorerType | undefined =>
  SCORERS.find((scorer) => scorer === value);

export const isMiss = (kind: ImpactKind): boolean => kind === 'out' || kind === 'smashLost';

export function buttonKinds({ scorerType, layers }: Scorer): readonly ImpactKind[] {
  if (scorerType === 'exchanges') return layers;
  return scorerType === 'smash' ? ['smashWon', 'smashLost'] : ['landed', 'out'];
}

export function recordedKinds(scorer: Scorer): readonly ImpactKind[] {
  return scorer.scorerType === 'exchanges' ? [...scorer.layers, 'out'] : buttonKinds(scorer);
}

export function kindOfTap(scorer: Scorer, onTable: boolean): ImpactKind {
  if (scorer.scorerType === 'smash') return onTable ? 'smashWon' : 'smashLost';
  return onTable ? (scorer.layers[0] ?? 'landed') : 'out';
}
