export const settings = {
  settings: {
    subtitle: 'For the teacher',
    language: 'Language',
    sound: 'Sound',
    beep: 'Beep at the end of a session',
    hearBeep: 'Hear the beep',
    privacy: 'Privacy',
    stored:
      'Names, classes, sessions and settings are stored on this device only. There is no account and no copy elsewhere: removing the app erases them.',
    leaves:
      'Only the feedback that you choose to send leaves the device: its text, its date and a random number.',
    version: 'Rebond {{version}}',
  },
  classes: {
    title: 'Classes',
    rename: 'Rename {{name}}',
    newName: 'Name of the class',
    merge: 'Merge the classes',
    willMerge: 'This class already exists. The two will become one, with the settings of {{name}}.',
    none: 'No class',
    giveOne: 'Put them in a class',
  },
  erase: {
    question: 'Erase {{name}} for good?',
    everything: 'Erase everything',
    everythingQuestion: 'Erase every player and session?',
    extent:
      'This erases {{players}} and {{sessions}}, with every ball. A class left empty loses its settings too. It cannot be undone.',
    word: 'ERASE',
    typeWord: 'Type {{word}} to confirm',
    action: 'Erase',
    forGood: 'Erase for good',
    classlessQuestion: 'Erase the players with no class?',
    done: 'Erased',
  },
  pin: {
    title: 'Teacher PIN',
    prompt: 'Type the four digits.',
    choose: 'Choose four digits.',
    again: 'Type them again.',
    digitsTyped: 'Digits typed: {{typed}} of {{total}}',
    eraseDigit: 'Erase the last digit',
    wrong: 'Wrong PIN. Try again.',
    waiting: 'Too many wrong tries. Wait {{time}}.',
    mismatch: 'The two PINs differ. Choose four digits again.',
    unavailable:
      "This device's secure store cannot give back the PIN. Try again, or press “Forgot the PIN?” and use your recovery code.",
    notStored: 'The PIN could not be stored. Nothing has changed.',
    isOff:
      'A PIN keeps pupils out of Settings, zones and the class view, and stops them changing players or saved sessions. They can still score.',
    isOn: 'A PIN is set. It guards Settings, zones, the class view, and changes to players or saved sessions.',
    set: 'Set a PIN',
    change: 'Change PIN',
    remove: 'Remove PIN',
    removeTitle: 'Remove the PIN?',
    removeMessage: 'Anyone will be able to change the zones and erase sessions.',
    forgotten: 'Forgot the PIN?',
    backToKeypad: 'Back to the keypad',
    recovery: {
      code: 'Recovery code',
      noted: 'I have written it down',
      writeDown:
        'Write this code down: it is shown only once. It removes a forgotten PIN, and no data is lost.',
      hint: 'Type the code shown when the PIN was set. It removes the PIN, and no data is lost.',
      wrong: 'This is not the recovery code.',
      oldOneVoid: 'The old recovery code no longer works.',
    },
    removed: 'The PIN was removed',
    removedBy: {
      code: 'The recovery code removed the PIN. Set a new one in Settings.',
      wait: 'The PIN was removed after a three-hour wait. Set a new one in Settings.',
    },
    wait: {
      offer: 'No code either? Wait three hours',
      hint: 'Leave this screen open, with the device plugged in. The PIN is then removed, and no data is lost. Leaving the screen starts the wait again.',
    },
  },
};
