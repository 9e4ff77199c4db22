/** Only a browser has anything to say about installing. */
export const install = {};
