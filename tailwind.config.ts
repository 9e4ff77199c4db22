import { join } from 'node:path';
import type { Config } from 'tailwindcss';

import { colors } from './constants/colors';
import { fonts, fontSizes } from './constants/fonts';

// In points rather than rem, so that large text grows the words and not the gutters.
const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 9, 10, 12, 14, 16, 20, 24, 36, 44, 72];

export default {
  // Absolute, because the entries in dev/ are projects of their own.
  content: ['app', 'components'].map((folder) => join(__dirname, folder, '**/*.{ts,tsx}')),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise each colour goes through a variable, which slows every restyle.
  future: { disableColorOpacityUtilitiesByDefault: true },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fonts,
    fontSize: Object.fromEntries(
      Object.entries(fontSizes).map(([name, [size, line]]) => [name, [`${size}px`, `${line}px`]]),
    ),
    spacing: { px: '1px', ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
    extend: { maxWidth: { dialog: '460px', reading: '720px', page: '1100px' } },
  },
} satisfies Config;
