import type { progress as english } from '@/i18n/en/progress';

export const progress: typeof english = {
  progress: {
    subtitle: 'Au fil des passages',
    view: { pupil: 'Élève', class: 'Classe' },
    first: 'Premier',
    latest: 'Dernier',
    best: 'Meilleur',
    notComparable: 'non comparable',
    settingsChanged: 'réglages modifiés',
    legend: {
      hollow: 'Non comparable : autre mode ou autre durée',
      settingsChanged: 'Réglages modifiés',
      leftOut_one: '{{count}} passage non compté : {{reasons}}',
      leftOut_other: '{{count}} passages non comptés : {{reasons}}',
    },
    empty: {
      title: 'Pas encore de progrès à montrer',
      message: 'Enregistre quelques passages et regarde la courbe monter.',
    },
    noSessions: {
      title: 'Aucun passage avec ce compteur',
      message: 'Joues-en un et enregistre-le, ou choisis un autre compteur.',
    },
    line: 'Résultat et passages',
    sessions: 'Passages',
    chartDescription_one: 'Courbe de {{count}} passage. Son résultat est dans la liste ci-dessous.',
    chartDescription_other:
      'Courbe de {{count}} passages. Leurs résultats sont dans la liste ci-dessous.',
    notCounted: 'non compté : {{reason}}',
    exclusion: {
      noBalls: 'aucune balle',
      otherSettings: 'autres réglages',
      fewBalls: 'trop peu de balles',
      incomplete: 'durée incomplète',
    },
  },
  marks: {
    subtitle: 'Balles réussies',
    period: 'Période',
    zoneSize: 'zone {{size}}',
    lastSessions: '{{total}} derniers passages',
    target: 'Taille de zone évaluée',
    noLevels: 'Un degré de maîtrise demande {{min}} balles, et des seuils à fixer dans « Barème ».',
    strays:
      'Les passages avec une autre taille de zone ou d’autres types de balle ne sont pas comptés.',
    unscored_one: '{{count}} élève sans passage sur cet appareil',
    unscored_other: '{{count}} élèves sans passage sur cet appareil',
    unscoredThatDay_one: '{{count}} élève sans passage ici ce jour-là',
    unscoredThatDay_other: '{{count}} élèves sans passage ici ce jour-là',
    meaning: {
      inZone: 'Les balles dans la zone, sur toutes les balles, fautes comprises.',
      won: 'Les smashs gagnés, sur tous les smashs.',
    },
    counted: 'Passages comptés',
    notCounted: 'Non comptés : autres réglages',
    placement: 'Où vont les balles de la classe',
    sortBy: 'Tri',
    order: { name: 'Par nom', result: 'Par résultat', progress: 'Par progrès' },
    progressOf: 'Progrès, du premier au dernier :',
    fromTo: 'De {{first}} à {{latest}} ({{change}})',
    empty: {
      title: 'Pas encore de résultats',
      message:
        'Chaque élève apparaît ici dès qu’un de ses passages est enregistré sur cet appareil.',
    },
  },
  levels: {
    title: 'Barème',
    explanation:
      'Indiquez le pourcentage où commence chaque degré de maîtrise. Un degré demande {{min}} balles.',
    from: '{{level}}, à partir de (%)',
    remove: 'Ne plus afficher les degrés',
    fault: {
      notPercent: 'Saisissez un pourcentage supérieur à 0, jusqu’à 100.',
      notRising: 'Ce seuil doit dépasser le précédent.',
    },
    notSet: 'Pas encore de barème',
    beginAt: 'Les degrés 2, 3 et 4 commencent à {{thresholds}}.',
    name: {
      insufficient: 'Insuffisante',
      fragile: 'Fragile',
      satisfactory: 'Satisfaisante',
      veryGood: 'Très bonne',
    },
  },
};
