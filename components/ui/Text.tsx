import type { ReactElement } from 'react';
import {
  StyleSheet,
  type TextStyle,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { fonts } from '@/constants/fonts';

import { useTextScale } from './TextScale';
import { TONES, type Tone } from './tones';

const VARIANTS = {
  figure: { font: fonts.strong, size: 30, line: 38 },
  title: { font: fonts.strong, size: 24, line: 32 },
  heading: { font: fonts.strong, size: 18, line: 26 },
  strong: { font: fonts.strong, size: 16, line: 22 },
  body: { font: fonts.regular, size: 16, line: 24 },
  label: { font: fonts.strong, size: 14, line: 20 },
  small: { font: fonts.regular, size: 14, line: 20 },
  caption: { font: fonts.regular, size: 12, line: 16 },
};

const toneStyles = StyleSheet.create(TONES);
const sheets: Record<number, Record<string, TextStyle>> = {};

// One sheet for each scale: in a browser an inline style costs far more than a class.
function variantStyles(scale: number): Record<string, TextStyle> {
  return (sheets[scale] ??= StyleSheet.create(
    Object.fromEntries(
      Object.entries(VARIANTS).map(([variant, { font, size, line }]) => [
        variant,
        { fontFamily: font, fontSize: size * scale, lineHeight: line * scale, minWidth: 0 },
      ]),
    ),
  ));
}

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'plain', ...props }: TextProps): ReactElement {
  const scale = useTextScale();
  return (
    <NativeText
      // Most text has no class, and is drawn sooner without NativeWind's wrapper.
      cssInterop={props.className === undefined ? false : undefined}
      allowFontScaling={false}
      style={[variantStyles(scale)[variant], toneStyles[tone]]}
      {...props}
    />
  );
}

/** Secondary text: a subtitle, a count, a remark. */
export function Hint(props: TextProps): ReactElement {
  return <Text variant="small" tone="muted" {...props} />;
}
