import { advance, end, pause, sessionsOf, swapEnds } from '@/rules/bout';
import { boutCodec } from '@/services/storage/codecs/bouts';
import { sessionCodec } from '@/services/storage/codecs/sessions';
import { BOTH, DEEP, running, type Changes } from '@/test/unit/support/play';
import { anyBout, forAll, upTo } from '@/test/unit/support/properties';

import { readBack } from './read-back';

it('gives every ball of an open bout the same hitter, place, zone and bonus again', () => {
  forAll(anyBout, (bout) => {
    expect(readBack(boutCodec, [bout, end(swapEnds(bout))])).toEqual([
      pause(bout),
      end(swapEnds(bout)),
    ]);
  });
});

it('gives the sessions of a page the same figures again', () => {
  forAll(upTo(3, anyBout), (bouts) => {
    const page = bouts.map(end).flatMap(sessionsOf);
    expect(readBack(sessionCodec, page)).toEqual(page);
  });
});

it.each<Changes>([
  { opponent: { kind: 'typed', label: 'The robot' } },
  { opponent: { kind: 'pupil', playerId: 'Hugo' }, observerId: 'Mei' },
  { ...BOTH, observerId: 'Mei' },
])('keeps the lineup %j, and that time ran out', (lineup) => {
  const bout = { ...advance(running('rear', [DEEP], lineup), 240_000), measuredAt: 0 };
  expect(readBack(boutCodec, [bout])).toEqual([{ ...bout, endReason: 'timeUp' }]);
  expect(readBack(sessionCodec, sessionsOf(bout))).toEqual(sessionsOf(bout));
});
