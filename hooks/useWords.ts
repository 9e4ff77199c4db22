import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import { formatsFor, NO_VALUE, type Formats } from '@/i18n/formats';
import type { Metric } from '@/rules/comparison';
import type { Language } from '@/rules/language';
import type { Fraction } from '@/rules/numbers';
import type { Player } from '@/rules/players';
import { LAYERS, type Layer, type ScorerType } from '@/rules/scorers';
import type { Format } from '@/rules/setup';
import { bonusOf, COEFFICIENT_FIELDS, sizeOf, zonesOf, type ZoneConfig } from '@/rules/zones';
import type { Clock } from '@/services/ports';

const SLASH = '\u00a0/\u00a0';

/** The text, the formats and the phrases that several screens share, in the chosen language. */
interface Words {
  t: TFunction;
  format: Formats;
  say: {
    player(player: Player | undefined): string;
    duration(format: Format): string;
    format(format: Format): string;
    metric(scorer: ScorerType, metric: Metric): string;
    value(metric: Metric, value: number | undefined): string;
    points(count: number): string;
    /** A value with its unit: "41 pts", "12 smashes" or "50.0 %". */
    result(scorer: ScorerType, metric: Metric, value: number | undefined): string;
    change(metric: Metric, change: number): string;
    counts(scorer: ScorerType, fraction: Fraction): string;
    zones(config: ZoneConfig): string;
    bonuses(config: ZoneConfig): string;
    coefficients(config: ZoneConfig): string;
    layers(layers: readonly Layer[]): string;
    day(date: string): string;
    moment(date: string): string;
  };
}

export function createWords(t: TFunction, language: Language, clock: Clock): Words {
  const format = formatsFor(language);
  const isToday = (date: string): boolean => isSameDay(date, clock.now());
  const briefDay = (date: string): string =>
    isSameYear(date, clock.now()) ? format.dayAndMonth(date) : format.shortDay(date);

  const say: Words['say'] = {
    player(player) {
      if (!player) return t('players.unknown');
      return player.deleted ? `${player.name} (${t('players.deletedMark')})` : player.name;
    },
    duration: ({ durationSec }) => (durationSec ? format.clock(durationSec) : t('setup.unlimited')),
    format: (played) => `${t(`mode.${played.mode}`)} · ${say.duration(played)}`,
    metric: (scorer, metric) =>
      t(`figure.${metric === 'score' && scorer === 'smash' ? 'smashes' : metric}`),
    value(metric, value) {
      if (value === undefined) return NO_VALUE;
      return metric === 'ratio' ? format.ratio(value) : format.number(value);
    },
    points: (count) => t('count.points', { count, value: format.number(count) }),
    result(scorer, metric, count) {
      if (metric === 'ratio' || count === undefined) return format.ratio(count);
      return scorer === 'smash' ? t('count.smashes', { count }) : say.points(count);
    },
    change: (metric, change) => format.signed(change) + (metric === 'ratio' ? '\u00a0%' : ''),
    counts: (scorer, { hits, total }) =>
      t(scorer === 'smash' ? 'figure.won' : 'figure.inZone', { hits, total }),
    zones(config) {
      const size = sizeOf(config);
      return size
        ? `${t(`zones.summary.${config.scorerType}`)} ${format.percent(size.pct)}`
        : t('zones.wholeHalf');
    },
    bonuses: (config) =>
      zonesOf(config)
        .map((zone) => bonusOf(config, zone))
        .join(SLASH),
    coefficients: (config) =>
      LAYERS.map((layer) => format.number(config[COEFFICIENT_FIELDS[layer]])).join(SLASH),
    layers: (layers) => layers.map((layer) => t(`layer.${layer}`)).join(' + '),
    day: (date) => (isToday(date) ? t('history.today') : format.longDay(date)),
    moment: (date) =>
      `${isToday(date) ? t('history.today') : briefDay(date)}, ${format.time(date)}`,
  };

  return { t, format, say };
}

export const WordsContext = createContext<Words | undefined>(undefined);

export function useWords(): Words {
  const words = use(WordsContext);
  if (!words) throw new Error('There is no WordsProvider above');
  return words;
}
