import type { ReactElement } from 'react';
import {
  StyleSheet,
  type TextStyle,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useTextScale } from './TextScale';

const VARIANTS = {
  figure: { font: 'font-strong', size: 30, line: 38 },
  title: { font: 'font-strong', size: 24, line: 32 },
  heading: { font: 'font-strong', size: 18, line: 26 },
  strong: { font: 'font-strong', size: 16, line: 22 },
  body: { font: 'font-regular', size: 16, line: 24 },
  label: { font: 'font-strong', size: 14, line: 20 },
  small: { font: 'font-regular', size: 14, line: 20 },
  caption: { font: 'font-regular', size: 12, line: 16 },
};

const TONES = {
  plain: 'text-typography-900',
  muted: 'text-typography-700',
  primary: 'text-primary-700',
  error: 'text-error-700',
  warning: 'text-warning-800',
  inverse: 'text-typography-0',
};

const sizeStyles: Record<string, TextStyle> = {};

// Registered once each: in a browser an inline style costs far more than a class.
function sizeStyle(fontSize: number, lineHeight: number): TextStyle {
  return (sizeStyles[`${fontSize}/${lineHeight}`] ??= StyleSheet.create({
    text: { fontSize, lineHeight },
  }).text);
}

export type Tone = keyof typeof TONES;

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'plain',
  className = '',
  ...props
}: TextProps): ReactElement {
  const { font, size, line } = VARIANTS[variant];
  const scale = useTextScale();
  return (
    <NativeText
      allowFontScaling={false}
      style={sizeStyle(size * scale, line * scale)}
      className={`min-w-0 ${font} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}

/** Secondary text: a subtitle, a count, a remark. */
export function Hint(props: TextProps): ReactElement {
  return <Text variant="small" tone="muted" {...props} />;
}
