import type { TFunction } from 'i18next';

import { joinDetails, type Formats } from '@/i18n/formats';
import { SCORERS, type Layer } from '@/rules/scorers';
import { endedEarly, type Scoring, type Session } from '@/rules/session';
import type { Limit } from '@/rules/setup';
import { bonusOf, COEFFICIENT_FIELDS, sizeOf, zonesOf, type ZoneConfig } from '@/rules/zones';

const SLASH = '\u00a0/\u00a0';

export interface ConditionPhrases {
  /** "4 min", "10 balls" or "no limit". */
  length(limit: Limit): string;
  /** "4:00 played" or "ended at 0:12". */
  timePlayed(session: Session): string;
  /** "Rear 30 %" */
  zones(config: ZoneConfig): string;
  /** The zones, and the layers if there are any. */
  target(scoring: Scoring): string;
  bonuses(config: ZoneConfig): string;
  coefficients(scoring: Scoring): string;
  layers(layers: readonly Layer[]): string;
}

export function conditionPhrases(t: TFunction, format: Formats): ConditionPhrases {
  const say: ConditionPhrases = {
    length(limit) {
      if (limit.kind === 'never') return t('setup.unlimited');
      return limit.kind === 'time'
        ? format.minutes(limit.durationSec)
        : t('count.balls', { count: limit.balls });
    },
    timePlayed: (session) =>
      t(endedEarly(session) ? 'results.endedAt' : 'results.played', {
        time: format.clock(session.elapsedSec),
      }),
    zones(config) {
      const size = sizeOf(config);
      if (!size) return t('zones.wholeHalf');
      return `${t(`zones.size.${SCORERS[config.scorerType].sizeField}.zone`)} ${format.percent(size.pct)}`;
    },
    target: ({ configSnapshot, layers }) =>
      joinDetails(say.zones(configSnapshot), say.layers(layers)),
    bonuses: (config) =>
      zonesOf(config)
        .map((zone) => bonusOf(config, zone))
        .join(SLASH),
    coefficients: ({ configSnapshot, layers }) =>
      layers.map((layer) => format.number(configSnapshot[COEFFICIENT_FIELDS[layer]])).join(SLASH),
    layers: (layers) => layers.map((layer) => t(`kind.${layer}.total`)).join(' + '),
  };
  return say;
}
