/** The one source of colours, for Tailwind classes and for SVG. Each is named by its role. */
export const colors = {
  page: '#F8F9FA',
  card: '#FFFFFF',
  ink: '#002B5B',
  muted: '#5F676E',
  line: { DEFAULT: '#C7CDD2', subtle: '#E4E6E9' },
  primary: { DEFAULT: '#004E89', tint: '#EAF0F5', soft: '#DEE8F0' },
  sage: { DEFAULT: '#7FC8A9', ink: '#0E4A32', tint: '#E7F4EE' },
  clay: { DEFAULT: '#A97155', ink: '#8A5640', tint: '#FBEFE8' },
  danger: { DEFAULT: '#B91C1C', tint: '#FEF1F1' },
  ball: { yellow: '#FFD84D', orange: '#FF9F4A' },
} as const;
