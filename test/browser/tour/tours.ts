import { mishaps } from './mishaps';
import { bothPlayers, firstLaunch, onePlayer } from './playing';
import { management, marks, review } from './teaching';

/** Between them, these walks pass through every screen. */
export const TOURS = {
  'a first launch': firstLaunch,
  'one player': onePlayer,
  'both players and a series': bothPlayers,
  'a review': review,
  'the marks': marks,
  'managing classes': management,
  'things going wrong': mishaps,
};
