import { screen } from '@testing-library/react-native';

import type { ScorerType } from '@/rules/scorers';
import type { Services } from '@/services/services';
import { lasting, planOf } from '@/test/unit/support/play';

import { launch } from './app';
import { tap } from './fingers';
import { PAUSE } from './spots';

export const PIN = '2468';

export const withPin = ({ pin }: Services) => pin.choose(PIN, 'Settings');
export const withZoe = ({ players }: Services) => players.add([{ name: 'Zoé' }]);

/** Saves a session played to its end, with every ball near the end line. */
export async function play(
  { live }: Services,
  playerId: string,
  scorer: ScorerType,
  { balls = 1, durationSec = 240 } = {},
) {
  live.start(planOf(scorer, lasting(durationSec)), [{ playerId }]);
  for (let ball = 0; ball < balls; ball++) live.recorder().tap({ x: 0.5, y: 0.9 }, 0);
  jest.advanceTimersByTime(durationSec * 1000);
  await live.save();
}

/** The short way to Zoé's running clock: a session left open at its start is resumed. */
export async function startSession(scorer: ScorerType = 'rear') {
  const device = await launch((services) => {
    const [zoe] = withZoe(services);
    services.live.start(planOf(scorer), [{ playerId: zoe!.id }]);
    services.live.pause();
  });
  await tap(PAUSE);
  return device;
}

export function expectLatestBall(text: string) {
  expect(screen.getByTestId('ball-count')).toHaveTextContent(text);
}
