import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  figure: 'font-strong text-3xl',
  title: 'font-strong text-2xl',
  heading: 'font-strong text-lg',
  strong: 'font-strong text-base',
  body: 'font-regular text-base',
  label: 'font-strong text-sm',
  small: 'font-regular text-sm',
  caption: 'font-regular text-xs',
};

const TONES = {
  plain: 'text-typography-900',
  muted: 'text-typography-700',
  primary: 'text-primary-700',
  error: 'text-error-700',
  warning: 'text-warning-800',
  inverse: 'text-typography-0',
};

export type Tone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'plain',
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={1.5}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}

/** Secondary text: a subtitle, a count, a remark. */
export function Hint(props: TextProps): ReactElement {
  return <Text variant="small" tone="muted" {...props} />;
}
