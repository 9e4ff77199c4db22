export const home = {
  home: {
    title: 'Rebond',
    subtitle: 'Where does the ball land?',
    dateWrong:
      "This device's date may be wrong: the latest session was played on {{day}}. Check it in the device's settings.",
  },
  firstSteps: {
    title: 'Before the first lesson',
    class: {
      title: 'Add your class',
      hint: 'Paste the list of pupils',
      done_one: '{{count}} pupil on this device',
      done_other: '{{count}} pupils on this device',
    },
    zones: {
      title: 'Set the zones',
      hint: 'Sizes, bonuses and duration',
      done: 'Your zones are saved',
    },
    pin: {
      title: 'Set a PIN',
      hint: 'Keeps pupils out of your settings',
      done: 'Your settings are protected',
    },
  },
  openSession: {
    paused: 'A session is paused: {{name}}. Finish it before the next one.',
    unsaved: 'A session is not saved yet: {{name}}. Save or discard it before the next one.',
    open: 'Open it',
  },
};
