import type { feedback as english } from '@/i18n/en/feedback';

export const feedback: typeof english = {
  feedback: {
    title: 'Donner un avis',
    subtitle: 'À l’auteur de Rebond',
    message: 'Votre message',
    placeholder: 'Une idée, un problème, un souhait…',
    noNames: 'Merci de ne nommer aucun élève.',
    send: 'Envoyer',
    past: 'Vos messages',
    tryAgain: 'Réessayer',
    notSetUp:
      'L’envoi n’est pas configuré dans cette version. Les messages attendent sur cet appareil.',
    queueFull: '{{max}} messages attendent encore. Il faut d’abord en envoyer ou en retirer un.',
    stage: {
      sent: 'Envoyé',
      sending: 'Envoi…',
      offline: 'Partira une fois en ligne',
      noAnswer: 'Pas encore envoyé',
      notSetUp: 'En attente',
      failed: 'Échec',
    },
    noAnswer: 'Le serveur ne répond pas. Rebond réessaiera à sa prochaine ouverture.',
    refused: {
      address: 'Le serveur est introuvable à son adresse (erreur {{status}}).',
      tooLong: 'Le serveur l’a refusé, car il est trop long (erreur {{status}}).',
      tooMany: 'Le serveur a reçu trop de messages. Réessayez plus tard (erreur {{status}}).',
      other: 'Le serveur l’a refusé (erreur {{status}}).',
    },
    sendNow: 'Envoyer maintenant',
    remove: 'Retirer ce message',
  },
};
