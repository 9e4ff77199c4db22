/** "Zoé · Rear zone · 4:00", leaving out the parts that do not apply. */
export const dotted = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
