import { colors } from '@/constants/colors';

export const TONES = {
  plain: { color: colors.typography[900] },
  muted: { color: colors.typography[700] },
  primary: { color: colors.primary[700] },
  error: { color: colors.error[700] },
  warning: { color: colors.warning[800] },
  inverse: { color: colors.typography[0] },
};

export type Tone = keyof typeof TONES;
