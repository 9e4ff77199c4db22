import type { home as english } from '@/i18n/en/home';

export const home: typeof english = {
  home: {
    title: 'Rebond',
    subtitle: 'Où tombe la balle ?',
    dateWrong:
      'La date de cet appareil est peut-être fausse : le dernier passage date du {{day}}. Vérifiez-la dans les réglages de l’appareil.',
  },
  firstSteps: {
    title: 'Avant la première séance',
    class: {
      title: 'Ajoutez votre classe',
      hint: 'Collez la liste des élèves',
      done_one: '{{count}} élève sur cet appareil',
      done_other: '{{count}} élèves sur cet appareil',
    },
    zones: {
      title: 'Réglez les zones',
      hint: 'Tailles, bonus et durée',
      done: 'Vos zones sont enregistrées',
    },
    pin: {
      title: 'Créez un code',
      hint: 'Il ferme vos réglages aux élèves',
      done: 'Vos réglages sont protégés',
    },
  },
  openSession: {
    paused: 'Un passage est en pause : {{name}}. Termine-le avant le suivant.',
    unsaved: 'Un passage attend : {{name}}. Enregistre-le ou supprime-le avant le suivant.',
    open: 'L’ouvrir',
  },
};
