import { referenceKey } from '@/rules/reference';
import type { Scoring, Session } from '@/rules/session';
import { planOf, result, times } from '@/test/unit/support/play';

const atDepth = (rearDepthPct: number, playerId: string, balls = 1) =>
  result(0, balls, { playerId, zones: { rearDepthPct } });

const depthOf = ({ configSnapshot }: Scoring) => `${configSnapshot.rearDepthPct} %`;

/** The class is now set to 30 %. */
const referenceOf = (...sessions: Session[]) => referenceKey(sessions, planOf('rear'), depthOf);

it('is what most pupils played last, so that one stray session does not move it', () => {
  expect(referenceOf(atDepth(20, 'Zoé'), atDepth(20, 'Hugo'), atDepth(30, 'Mei'))).toBe('20 %');
});

it('gives each pupil one vote, for their last session', () => {
  const keen = times(5, atDepth(40, 'Zoé'));
  const others = [atDepth(40, 'Hugo'), atDepth(20, 'Hugo'), atDepth(20, 'Mei')];
  expect(referenceOf(...others, ...keen)).toBe('20 %');
});

it('is the present settings on a tie', () => {
  expect(referenceOf(atDepth(30, 'Zoé'), atDepth(20, 'Hugo'))).toBe('30 %');
});

it('is the latest played on a tie between others', () => {
  expect(referenceOf(atDepth(40, 'Zoé'), atDepth(20, 'Hugo'))).toBe('20 %');
  expect(referenceOf(atDepth(40, 'Zoé'), atDepth(20, 'Hugo'), atDepth(40, 'Zoé'))).toBe('40 %');
});

it('takes no vote from a session with no balls', () => {
  expect(referenceOf(atDepth(20, 'Zoé'), atDepth(30, 'Zoé', 0))).toBe('20 %');
});

it('is the present settings before anyone has played', () => {
  expect(referenceOf()).toBe('30 %');
});
