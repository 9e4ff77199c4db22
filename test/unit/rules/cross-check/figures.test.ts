import fc from 'fast-check';

import { standingOf, trendOf } from '@/rules/claims';
import { scoringKey, targetKey } from '@/rules/comparison';
import { markColumn } from '@/rules/marks';
import { linesOf, pointsOf } from '@/rules/progress';
import { referenceKey } from '@/rules/reference';
import { METRICS } from '@/rules/session';
import { planOf } from '@/test/unit/support/play';
import { forAll } from '@/test/unit/support/properties';

import * as onPaper from './on-paper';
import { anyUnit, asChanges, asSession, DAYS, PUPILS, type Card } from './score-cards';

const idsOf = (items: Iterable<{ id: string }>) => [...items].map(({ id }) => id);

const cardsOf = (pupil: string, cards: Card[]) => cards.filter((card) => card.pupil === pupil);

describe('a separate calculation agrees on', () => {
  it("the class's reference settings", () => {
    forAll(anyUnit, ({ scorer, cards, present }) => {
      const expected = onPaper.reference(cards, present, onPaper.sameSettings);
      const key = referenceKey(
        cards.map(asSession),
        planOf(scorer, asChanges(present)),
        scoringKey,
      );
      expect(key).toBe(scoringKey(planOf(scorer, asChanges(expected))));
    });
  });

  describe.each(METRICS)('the %s chart:', (metric) => {
    it('its groups, their order and their points', () => {
      forAll(anyUnit, ({ cards }) => {
        const sessions = cards.map(asSession);
        const charts = linesOf(sessions)
          .filter((line) => line.metric === metric)
          .map((line) =>
            pointsOf(sessions, line).map((point) => ({ ...point, session: point.session.id })),
          );
        const expected = onPaper.groups(cards).map((group) =>
          cards.map((card, place) => ({
            session: card.id,
            value: onPaper.figureOf(card, metric),
            onLine: group.includes(card),
            settingsChanged: !onPaper.sameSettings(
              card.settings,
              (cards[place - 1] ?? card).settings,
            ),
          })),
        );
        expect(charts).toEqual(expected);
      });
    });

    it("each pupil's first, latest, best and change", () => {
      forAll(anyUnit, ({ scorer, cards, present }) => {
        const reference = onPaper.reference(cards, present, onPaper.sameSettings);
        const key = scoringKey(planOf(scorer, asChanges(reference)));
        for (const group of PUPILS.flatMap((pupil) => onPaper.groups(cardsOf(pupil, cards)))) {
          const { first, latest, best, change, leftOut } = trendOf(
            group.map(asSession),
            metric,
            key,
          );
          expect({
            first: first?.value,
            latest: latest?.value,
            best: best?.value,
            change,
            leftOut: idsOf(leftOut.keys()),
          }).toEqual(onPaper.trend(group, metric, reference));
        }
      });
    });
  });

  it('how each session stands against the earlier ones', () => {
    forAll(anyUnit, ({ cards }) => {
      const sessions = cards.map(asSession);
      const standings = sessions
        .map((session) => standingOf(session, sessions))
        .map((standing) => standing && { ...standing, since: standing.since.id });
      expect(standings).toEqual(cards.map((card) => onPaper.standing(card, cards)));
    });
  });

  it('the marks, levels and strays, for any period and any size that was played', () => {
    const anyDay = fc.constantFrom(undefined, undefined, undefined, ...DAYS);
    forAll(
      fc.tuple(anyUnit, anyDay, fc.boolean()),
      ([{ scorer, cards, present }, day, chooses]) => {
        const period = day ? cards.filter((card) => card.day === day) : cards;
        const chosen = chooses ? period.find(({ balls }) => balls.length > 0) : undefined;
        const target = chosen?.settings ?? onPaper.reference(period, present, onPaper.sameTarget);
        const { marks } = markColumn(scorer, cards.map(asSession), {
          present: planOf(scorer, asChanges(present)),
          thresholds: onPaper.THRESHOLDS,
          day: day ? `2026-09-${day}` : undefined,
          target: chosen && targetKey(asSession(chosen)),
        });
        for (const pupil of PUPILS) {
          const mark = marks.get(pupil);
          const shown = mark && {
            ...mark,
            sessions: idsOf(mark.sessions),
            strays: idsOf(mark.strays),
          };
          expect(shown).toEqual(onPaper.mark(cardsOf(pupil, period), target, day ? Infinity : 3));
        }
      },
    );
  });
});
