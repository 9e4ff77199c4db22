import type { TFunction } from 'i18next';

import { joinDetails } from '@/i18n/formats';
import { NO_CLASS } from '@/rules/class-names';
import type { Player } from '@/rules/players';

export interface NamePhrases {
  player(player: Player | undefined): string;
  /** "Manon R. · 4B", which tells namesakes apart. */
  playerInClass(player: Player | undefined): string;
  /** "Manon R. & Tom B." */
  players(players: readonly (Player | undefined)[]): string;
  className(className: string): string;
}

export function namePhrases(t: TFunction): NamePhrases {
  const say: NamePhrases = {
    player(player) {
      if (!player) return t('players.unknown');
      return player.deleted ? `${player.name} (${t('players.deletedMark')})` : player.name;
    },
    playerInClass: (player) => joinDetails(say.player(player), player?.className),
    players: (players) => players.map(say.player).join(' & '),
    className: (className) => (className === NO_CLASS ? t('classes.none') : className),
  };
  return say;
}
