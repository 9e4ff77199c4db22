import type { settings as english } from '@/i18n/en/settings';

export const settings: typeof english = {
  settings: {
    subtitle: 'Pour l’enseignant',
    language: 'Langue',
    sound: 'Son',
    beep: 'Bip à la fin du passage',
    hearBeep: 'Écouter le bip',
    privacy: 'Vie privée',
    stored:
      'Les noms, les classes, les passages et les réglages restent sur cet appareil. Il n’y a ni compte ni copie ailleurs : désinstaller l’application les efface.',
    leaves:
      'Seuls les avis que vous envoyez quittent l’appareil : leur texte, leur date et un numéro tiré au hasard.',
    version: 'Rebond {{version}}',
  },
  classes: {
    title: 'Classes',
    rename: 'Renommer {{name}}',
    newName: 'Nom de la classe',
    merge: 'Réunir les classes',
    willMerge:
      'Cette classe existe déjà. Les deux n’en feront qu’une, avec les réglages de {{name}}.',
    none: 'Sans classe',
    giveOne: 'Les mettre dans une classe',
  },
  erase: {
    question: 'Effacer {{name}} pour de bon ?',
    everything: 'Tout effacer',
    everythingQuestion: 'Effacer tous les élèves et leurs passages ?',
    extent:
      'Cela efface {{players}} et {{sessions}}, avec toutes les balles. Une classe vidée perd aussi ses réglages. C’est définitif.',
    word: 'EFFACER',
    typeWord: 'Tapez {{word}} pour confirmer',
    action: 'Effacer',
    forGood: 'Effacer pour de bon',
    classlessQuestion: 'Effacer les élèves sans classe ?',
    done: 'C’est effacé',
  },
  pin: {
    title: 'Code enseignant',
    prompt: 'Tapez les quatre chiffres.',
    choose: 'Choisissez quatre chiffres.',
    again: 'Tapez-les à nouveau.',
    digitsTyped: 'Chiffres tapés : {{typed}} sur {{total}}',
    eraseDigit: 'Effacer le dernier chiffre',
    wrong: 'Code incorrect. Réessayez.',
    waiting: 'Trop d’essais. Patientez {{time}}.',
    mismatch: 'Les deux codes diffèrent. Choisissez à nouveau quatre chiffres.',
    unavailable:
      'Le coffre de l’appareil ne retrouve pas le code. Réessayez, ou appuyez sur « Code oublié ? » et tapez votre code de secours.',
    notStored: 'Le code n’a pas pu être enregistré. Rien n’a changé.',
    isOff:
      'Un code ferme aux élèves les Réglages, les zones et le bilan de la classe, et les empêche de modifier les élèves ou les passages. Ils peuvent toujours compter.',
    isOn: 'Un code protège les Réglages, les zones, le bilan de la classe et la modification des élèves ou des passages.',
    set: 'Créer un code',
    change: 'Changer le code',
    remove: 'Retirer le code',
    removeTitle: 'Retirer le code ?',
    removeMessage: 'Tout le monde pourra modifier les zones et effacer des passages.',
    forgotten: 'Code oublié ?',
    backToKeypad: 'Revenir au clavier',
    recovery: {
      code: 'Code de secours',
      noted: 'Je l’ai noté',
      writeDown:
        'Notez ce code : il n’est affiché qu’une fois. Il retire un code oublié, sans perdre de données.',
      hint: 'Tapez le code de secours donné à la création du code. Il retire le code, sans perdre de données.',
      wrong: 'Ce n’est pas le code de secours.',
      oldOneVoid: 'L’ancien code de secours ne fonctionne plus.',
    },
    removed: 'Le code a été retiré',
    removedBy: {
      code: 'Le code de secours a retiré le code. Créez-en un autre dans les Réglages.',
      wait: 'Le code a été retiré après trois heures d’attente. Créez-en un autre dans les Réglages.',
    },
    wait: {
      offer: 'Pas de code de secours ? Attendre trois heures',
      hint: 'Laissez cet écran ouvert, appareil branché. Le code sera ensuite retiré, sans perdre de données. Quitter l’écran remet l’attente à zéro.',
    },
  },
};
