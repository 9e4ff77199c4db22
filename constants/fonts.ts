export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  strong: 'PlusJakartaSans_700Bold',
  clock: 'SpaceMono_700Bold',
} as const;

/** Each size and its line height, in points. The first three are for figures only. */
export const fontSizes = {
  display: [72, 80],
  hero: [44, 52],
  figure: [36, 44],
  title: [28, 34],
  heading: [20, 26],
  body: [16, 22],
  small: [14, 20],
  caption: [12, 16],
} as const;
