export const errors = {
  storage: {
    loading: 'Reading the saved sessions',
    writeFailed: 'Not saved: storage is full or not answering.',
    makeRoom: 'Keep Rebond open. Erasing an old class in Settings makes room.',
    unreadable:
      'Rebond could not read {{what}}. That data is left untouched, and the rest still works.',
    holds: {
      players: 'the list of players',
      zones: 'the zones',
      setups: 'the remembered setups',
      settings: 'the settings',
      pin: "the PIN's recovery code",
      feedback: 'the feedback messages',
      open: 'a session in progress',
      sessions: 'some saved sessions',
      classes: "the classes' settings",
      erased: 'the list of erased players',
    },
    bug: 'Not saved: Rebond hit an error of its own ({{error}}). Keep it open, try again, and tell us with Send feedback.',
  },
  error: {
    otherTab: {
      title: 'Rebond is open in another tab',
      message:
        'Only one tab can keep the scores safe. Use that one, or close it and reload this one.',
    },
    newerData: {
      title: 'Update Rebond',
      message:
        'The data on this device comes from a newer version of Rebond. It has not been touched.',
    },
    noStorage: {
      title: 'The storage did not open',
      message: 'Nothing has been changed. Try again, or restart the device.',
    },
    crash: {
      title: 'Something went wrong',
      message:
        'This screen could not be shown. Your sessions are kept, and so is the one in progress.',
    },
    notFound: {
      title: 'Nothing here',
      message: 'This page does not exist, or its session was deleted.',
    },
  },
};
