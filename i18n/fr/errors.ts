import type { errors as english } from '@/i18n/en/errors';

export const errors: typeof english = {
  storage: {
    loading: 'Lecture des passages enregistrés',
    writeFailed: 'Non enregistré : mémoire pleine ou en panne.',
    makeRoom: 'Gardez Rebond ouvert. Effacez une ancienne classe dans les Réglages.',
    unreadable:
      'Rebond n’a pas pu lire {{what}}. Ces données sont laissées telles quelles, et le reste fonctionne.',
    holds: {
      players: 'la liste des élèves',
      zones: 'les zones',
      setups: 'les préparations mémorisées',
      settings: 'les réglages',
      pin: 'le code de secours',
      feedback: 'les avis',
      open: 'un passage en cours',
      sessions: 'certains passages enregistrés',
      classes: 'les réglages des classes',
      erased: 'la liste des élèves effacés',
    },
    bug: 'Non enregistré : Rebond a rencontré une erreur ({{error}}). Gardez-le ouvert, réessayez, et signalez-le avec Donner un avis.',
  },
  error: {
    otherTab: {
      title: 'Rebond est ouvert dans un autre onglet',
      message:
        'Un seul onglet peut garder les scores. Utilisez l’autre, ou fermez-le et rechargez celui-ci.',
    },
    newerData: {
      title: 'Mettez Rebond à jour',
      message:
        'Les données de cet appareil viennent d’une version plus récente de Rebond. Elles sont intactes.',
    },
    noStorage: {
      title: 'La mémoire ne s’est pas ouverte',
      message: 'Rien n’a été modifié. Réessayez, ou redémarrez l’appareil.',
    },
    crash: {
      title: 'Un problème est survenu',
      message:
        'Cet écran n’a pas pu s’afficher. Les passages sont gardés, y compris celui en cours.',
    },
    notFound: {
      title: 'Il n’y a rien ici',
      message: 'Cette page n’existe pas, ou son passage a été supprimé.',
    },
  },
};
