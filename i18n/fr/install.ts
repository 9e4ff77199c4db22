import type { install as english } from '@/i18n/en/install';

export const install: typeof english = {
  install: {
    title: 'Ajouter à l’écran d’accueil',
    benefit: 'Rebond s’ouvre alors comme une autre application, même sans réseau.',
    inSafari: 'Dans Safari, touchez Partager, puis « Sur l’écran d’accueil ».',
    elsewhere:
      'Dans le menu du navigateur, choisissez « Installer » ou « Ajouter à l’écran d’accueil ».',
    ownStorage:
      'L’application installée a ses propres données et démarre vide. Safari peut effacer celles de cet onglet après 7 jours sans visite.',
    beforeClasses: 'Installez Rebond avant de saisir une classe',
    afterClasses:
      'Safari peut effacer les données de cet onglet après 7 jours sans visite. Pour ajouter Rebond à l’écran d’accueil, voyez les Réglages.',
  },
};
