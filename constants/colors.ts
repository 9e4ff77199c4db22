/** The one source of colours, for Tailwind classes and for SVG. */
export const colors = {
  primary: {
    50: '#DCF9F2',
    100: '#C5F5E8',
    300: '#2EC4A9',
    500: '#0F9D82',
    600: '#0C856E',
    700: '#0F6B5B',
  },
  error: { 50: '#FEF1F1', 200: '#FCA5A5', 700: '#B91C1C', 800: '#991B1B' },
  warning: { 50: '#FFF6E5', 200: '#FCD9A0', 800: '#7C4A03' },
  typography: { 0: '#FFFFFF', 500: '#6B6B6B', 700: '#525252', 900: '#262627' },
  background: { 0: '#FFFFFF', 50: '#F6F6F6', 100: '#E9E9E9', 200: '#DADADA' },
  outline: { 100: '#E6E6E6', 300: '#C9C9C9', 500: '#8C8C8C' },
  table: { surface: '#15406B', margin: '#E3E7EA', line: '#FFFFFF', net: '#262627' },
  ball: { white: '#FFFFFF', yellow: '#FFD84D', orange: '#FF9F4A', edge: '#0B2238' },
} as const;
