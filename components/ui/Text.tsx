import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontSizes } from '@/constants/fonts';

import { useTextScale } from './TextScale';
import { variants } from './variants';

export type TextSize = keyof typeof fontSizes;
export type Tone = 'ink' | 'muted' | 'primary' | 'sage' | 'clay' | 'danger' | 'inverse';

const textStyle = variants({
  base: 'min-w-0',
  variants: {
    size: {
      display: 'text-display',
      hero: 'text-hero',
      figure: 'text-figure',
      title: 'text-title',
      heading: 'text-heading',
      body: 'text-body',
      small: 'text-small',
      caption: 'text-caption',
    },
    font: { regular: 'font-regular', strong: 'font-strong', clock: 'font-clock' },
    tone: {
      ink: 'text-ink',
      muted: 'text-muted',
      primary: 'text-primary',
      sage: 'text-sage-ink',
      clay: 'text-clay-ink',
      danger: 'text-danger',
      inverse: 'text-card',
    },
  },
});

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  size?: TextSize;
  font?: 'regular' | 'strong' | 'clock';
  tone?: Tone;
}

export function Text({
  size = 'body',
  font = 'regular',
  tone = 'ink',
  className,
  ...props
}: TextProps): ReactElement {
  const scale = useTextScale();
  const [fontSize, lineHeight] = fontSizes[size];
  return (
    <NativeText
      allowFontScaling={false}
      className={textStyle({ size, font, tone, className })}
      style={
        scale === 1 ? undefined : { fontSize: fontSize * scale, lineHeight: lineHeight * scale }
      }
      {...props}
    />
  );
}

export function Strong(props: TextProps): ReactElement {
  return <Text font="strong" {...props} />;
}

/** Secondary text: a subtitle, a count, a remark. */
export function Hint(props: TextProps): ReactElement {
  return <Text size="small" tone="muted" {...props} />;
}

/** The small capitals above a section, a column or a figure. */
export function Overline({ className = '', ...props }: TextProps): ReactElement {
  return <Strong size="caption" tone="muted" className={`uppercase ${className}`} {...props} />;
}
