import fc from 'fast-check';

import { LAYERS, type ScorerType } from '@/rules/scorers';
import {
  lasting,
  LONG,
  MIDDLE,
  NO_LIMIT,
  onDay,
  played,
  seriesOf,
  times,
  type Changes,
  type Move,
} from '@/test/unit/support/play';
import { anyScorer, upTo } from '@/test/unit/support/properties';

export const PUPILS = ['Zoé', 'Hugo', 'Mei'];
export const DAYS = [14, 15, 16];

export interface Settings {
  size: number;
  bonus: number;
  /** These two vary in Exchanges only. */
  coefficient: number;
  layerCount: number;
}

const FORMATS = {
  'score in 4:00': lasting(240),
  'score in 2:00': lasting(120),
  'ratio in 4:00': { mode: 'ratio' },
  'ratio of 5 balls': seriesOf(5),
  'ratio with no limit': NO_LIMIT,
} satisfies Record<string, Changes>;

/** A session as a teacher would note it on paper. */
export interface Card {
  id: string;
  scorer: ScorerType;
  pupil: string;
  day: number;
  format: keyof typeof FORMATS;
  settings: Settings;
  endedAt: number;
  /** A smash `elsewhere` was lost on the table. */
  balls: ('hit' | 'elsewhere' | 'miss')[];
}

/** One class's cards for one scorer, in the order of play, and its settings today. */
export interface Unit {
  scorer: ScorerType;
  cards: Card[];
  present: Settings;
}

const mostly = <const T>(usual: T, ...others: T[]) =>
  fc.constantFrom(...times(3 * others.length, usual), ...others);

function anySettings(scorer: ScorerType): fc.Arbitrary<Settings> {
  const layered = scorer === 'exchanges';
  return fc.record({
    size: fc.constantFrom(30, 30, 30, 20, 40),
    bonus: mostly(3, 5),
    coefficient: layered ? mostly(1, 1.5) : fc.constant(1),
    layerCount: layered ? mostly(3, 2) : fc.constant(0),
  });
}

const anyFormat = fc.constantFrom(...(Object.keys(FORMATS) as Card['format'][]));

const anyCard = (scorer: ScorerType, usualFormat: Card['format']) =>
  fc
    .record({
      pupil: fc.constantFrom(...PUPILS),
      day: fc.constantFrom(...DAYS),
      format: fc.oneof(fc.constant(usualFormat), anyFormat),
      settings: anySettings(scorer),
      endedAt: fc.constantFrom(240, 240, 240, 216, 215, 108, 107),
      balls: upTo(22, fc.constantFrom('hit', 'elsewhere', 'miss')),
    })
    .map((card) =>
      card.format === 'ratio of 5 balls' ? { ...card, balls: card.balls.slice(0, 5) } : card,
    );

export const anyUnit: fc.Arbitrary<Unit> = fc
  .tuple(anyScorer, anyFormat)
  .chain(([scorer, format]) =>
    fc.record({
      scorer: fc.constant(scorer),
      present: anySettings(scorer),
      cards: upTo(24, anyCard(scorer, format)).map((cards) =>
        cards.map((card, place) => ({ ...card, scorer, id: `card${place}` })),
      ),
    }),
  );

export const asChanges = ({ size, bonus, coefficient, layerCount }: Settings): Changes => ({
  layers: LAYERS.slice(0, layerCount),
  zones: {
    rearDepthPct: size,
    sideWidthPct: size,
    deepZoneOn: true,
    zoneBonuses: { rear: bonus, left: bonus, right: bonus, deep: bonus },
    coefExchange: coefficient,
  },
});

const IN_EVERY_ZONE = { x: 0, y: 1 };

/** Plays the card's balls through the rules. */
export function asSession(card: Card) {
  const moves: Record<Card['balls'][number], Move[]> = {
    hit: [IN_EVERY_ZONE],
    elsewhere: card.scorer === 'smash' ? [MIDDLE, 'smashLost'] : [MIDDLE],
    miss: [LONG],
  };
  const taps = card.balls.flatMap((ball) => moves[ball]);
  return played(card.scorer, taps, {
    ...FORMATS[card.format],
    ...asChanges(card.settings),
    id: card.id,
    playerId: card.pupil,
    startedAt: onDay(card.day),
    endedAt: card.endedAt,
  });
}
