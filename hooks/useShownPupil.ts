import { useLayoutEffect } from 'react';

import { classOf } from '@/rules/class-names';
import type { Player } from '@/rules/players';

import { useShowClassOf } from './useClasses';
import { usePlayer } from './usePlayers';
import { useServices } from './useServices';

/** The pupil chosen on Progress. Their class comes into view, and they leave when it does. */
export function useShownPupil(id: string | undefined, onClassLeft: () => void): Player | undefined {
  const { settings } = useServices();
  const player = usePlayer(id);
  useShowClassOf(player);

  // A layout effect, so that the last pupil stops listening before the next one's class comes.
  useLayoutEffect(
    () =>
      player &&
      settings.state.subscribe(({ classInView }) => {
        if (classInView !== classOf(player)) onClassLeft();
      }),
    [settings, player, onClassLeft],
  );
  return player;
}
