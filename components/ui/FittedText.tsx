import { useState, type ReactElement } from 'react';

import { Strong, type TextProps, type TextSize } from './Text';
import { longestWordWidth, textWidth } from './text-width';
import { useTextScale } from './TextScale';

interface FittedTextProps extends Omit<TextProps, 'size'> {
  /** Largest first. */
  sizes: readonly TextSize[];
  /** The number of lines to aim for. */
  lines?: number;
  children: string;
}

function SizedToFit({ sizes, lines = 2, ...props }: FittedTextProps): ReactElement {
  const scale = useTextScale();
  const [size, setSize] = useState(sizes[0]);

  function fit(room: number): void {
    const fits = (candidate: TextSize): boolean =>
      longestWordWidth(props.children, candidate) <= room &&
      textWidth(props.children, candidate) <= room * lines;
    // A browser reports a covered screen as empty.
    if (room > 0) setSize(sizes.find(fits) ?? sizes.at(-1));
  }

  return (
    <Strong
      size={size}
      onLayout={({ nativeEvent }) => fit(nativeEvent.layout.width / scale)}
      {...props}
    />
  );
}

/** A name or a title, at the largest size at which none of its words breaks. It is never cut. */
export function FittedText(props: FittedTextProps): ReactElement {
  return <SizedToFit key={props.children + props.sizes.join()} {...props} />;
}
