export const install = {
  install: {
    title: 'Add to the Home Screen',
    benefit: 'Rebond then opens like any other app, even with no network.',
    inSafari: 'In Safari, tap Share, then “Add to Home Screen”.',
    elsewhere: 'In the browser’s menu, choose “Install” or “Add to Home screen”.',
    ownStorage:
      'The installed app has its own storage and starts empty. Safari may erase this tab’s after 7 days without a visit.',
    beforeClasses: 'Install Rebond before you type a class',
    afterClasses:
      'Safari may erase this tab’s data after 7 days without a visit. Settings says how to add Rebond to the Home Screen.',
  },
};
