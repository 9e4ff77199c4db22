import type { Card, Settings } from './score-cards';

// The figures of docs/scoring.md, worked out the long way. Nothing here may come from rules/.

type Figure = 'score' | 'ratio';
type Alike = (a: Settings, b: Settings) => boolean;

export const sameTarget: Alike = (a, b) => a.size === b.size && a.layerCount === b.layerCount;

export const sameSettings: Alike = (a, b) =>
  sameTarget(a, b) && a.bonus === b.bonus && a.coefficient === b.coefficient;

const withBalls = (cards: Card[]) => cards.filter(({ balls }) => balls.length > 0);

const count = (balls: Card['balls'], sort: Card['balls'][number]) =>
  balls.filter((ball) => ball === sort).length;

const percentage = (part: number, whole: number) =>
  whole === 0 ? undefined : Math.round((1000 * part) / whole) / 10;

export function figureOf({ scorer, balls, settings }: Card, figure: Figure) {
  const [hits, elsewhere] = [count(balls, 'hit'), count(balls, 'elsewhere')];
  if (figure === 'ratio')
    return percentage(hits, scorer === 'exchanges' ? hits + elsewhere : balls.length);
  if (scorer === 'smash') return balls.length;
  return (hits * settings.bonus + elsewhere) * settings.coefficient;
}

const changeOf = (from: Card, to: Card, figure: Figure) =>
  Number((figureOf(to, figure)! - figureOf(from, figure)!).toFixed(1));

export function reference(cards: Card[], present: Settings, alike: Alike) {
  const playedLast = withBalls(cards)
    .filter((card, place, all) => !all.slice(place + 1).some(({ pupil }) => pupil === card.pupil))
    .map(({ settings }) => settings);
  const votesFor = (settings: Settings) =>
    playedLast.filter((vote) => alike(vote, settings)).length;
  const most = Math.max(0, ...playedLast.map(votesFor));
  return [present, ...[...playedLast].reverse()].find((settings) => votesFor(settings) === most)!;
}

export function groups(cards: Card[]) {
  const latestFirst = new Set(cards.map(({ format }) => format).reverse());
  return [...latestFirst]
    .map((format) => cards.filter((card) => card.format === format))
    .sort((a, b) => b.length - a.length);
}

function backsClaim(card: Card, figure: Figure) {
  const { format, balls, endedAt } = card;
  if (balls.length === 0 || figureOf(card, figure) === undefined) return false;
  if (format === 'ratio of 5 balls') return balls.length === 5;
  if (figure === 'ratio') return balls.length >= 10;
  if (format === 'ratio with no limit') return false;
  return endedAt >= (format === 'score in 2:00' ? 108 : 216);
}

function bestOf(cards: Card[], figure: Figure) {
  const values = withBalls(cards)
    .filter((card) => figure === 'score' || backsClaim(card, figure))
    .map((card) => figureOf(card, figure)!);
  return values.length > 0 ? Math.max(...values) : undefined;
}

/** Over one pupil's cards of one group. */
export function trend(own: Card[], figure: Figure, classReference: Settings) {
  const played = withBalls(own);
  const playedWith = (wanted: Settings) =>
    played.filter(({ settings }) => sameSettings(settings, wanted));
  const hasReference = played.length === 0 || playedWith(classReference).length > 0;
  const alike = playedWith(hasReference ? classReference : played.at(-1)!.settings);
  const counted = alike.filter((card) => backsClaim(card, figure));
  const values = counted.map((card) => figureOf(card, figure));
  return {
    first: values[0],
    latest: values.at(-1),
    best: bestOf(alike, figure),
    change: counted.length > 1 ? changeOf(counted[0]!, counted.at(-1)!, figure) : undefined,
    leftOut: own.filter((card) => !counted.includes(card)).map(({ id }) => id),
  };
}

export function standing(card: Card, cards: Card[]) {
  const figure = card.format.startsWith('ratio') ? 'ratio' : 'score';
  const before = withBalls(cards.slice(0, cards.indexOf(card))).filter(
    ({ pupil }) => pupil === card.pupil,
  );
  const alike = before.filter(
    ({ format, settings }) => format === card.format && sameSettings(settings, card.settings),
  );
  const lastTime = alike.findLast((other) => backsClaim(other, figure));
  if (!lastTime || !backsClaim(card, figure)) return undefined;
  return {
    change: changeOf(lastTime, card, figure),
    since: lastTime.id,
    skipsSessions: lastTime !== before.at(-1),
    personalBest: figureOf(card, figure)! > bestOf(alike, figure)!,
  };
}

export const THRESHOLDS = [25, 33.3, 40] as const;

function levelAt(percent: number) {
  if (percent < THRESHOLDS[0]) return 'insufficient';
  if (percent < THRESHOLDS[1]) return 'fragile';
  return percent < THRESHOLDS[2] ? 'satisfactory' : 'veryGood';
}

/** Goes back through one pupil's cards until it has the number wanted. */
export function mark(own: Card[], target: Settings, wanted: number) {
  if (withBalls(own).length === 0) return undefined;
  const pooled: Card[] = [];
  const strays: Card[] = [];
  for (const card of withBalls(own).reverse()) {
    if (pooled.length === wanted) break;
    (sameTarget(card.settings, target) ? pooled : strays).unshift(card);
  }
  const balls = pooled.flatMap((card) => card.balls);
  const percent = percentage(count(balls, 'hit'), balls.length);
  return {
    hits: count(balls, 'hit'),
    total: balls.length,
    percent,
    level: balls.length >= 20 ? levelAt(percent!) : undefined,
    sessions: pooled.map(({ id }) => id),
    strays: strays.map(({ id }) => id),
  };
}
