import type { live as english } from '@/i18n/en/live';

export const live: typeof english = {
  live: {
    score: 'Score',
    latestBall: 'Balle {{number}} : {{label}}',
    wonOrLost: 'Gagné ou perdu ?',
    undo: 'Effacer la balle',
    end: 'Fin',
    turn: 'Tourner la table',
    spot: 'Noter une balle : {{depth}}, {{lane}}',
    missSpot: 'Noter une faute : {{direction}}',
    paused: { title: 'En pause', hint: 'Rien n’est compté. Appuie sur Reprendre.' },
    full: { title: 'Passage plein — termine-le', hint: 'Effacer une balle libère une place.' },
    leave: {
      title: 'Quitter ce passage ?',
      message: 'Le chrono est en pause, et toutes les balles sont gardées.',
      stay: 'Rester ici',
      later: 'Le finir plus tard',
      end: 'Terminer et voir le bilan',
    },
    instruction: {
      shots: 'Touche là où {{name}} envoie la balle',
      points: 'Touche seulement là où {{name}} marque un point',
      smashes: 'Touche seulement là où tombent les smashs de {{name}}',
    },
    standsHere: '{{name}} se tient de ce côté',
    seriesStart: '{{number}} balles',
    addsMiss: 'ajoute une faute',
    clock: { pause: 'Pause', resume: 'Reprendre', end: 'Voir le bilan' },
    swapEnds: 'Changer de côté',
    seriesDone: {
      title: 'La série est finie',
      hint: 'Tu peux encore nommer ou effacer la dernière balle.',
    },
  },
};
