import type { ReactElement } from 'react';
import { Path, Rect, Text } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { fonts } from '@/constants/fonts';
import type { Point } from '@/rules/table';

// Shared by the chart and its legend.

interface SessionDotProps extends Point {
  radius: number;
  hollow?: boolean;
  square?: boolean;
}

export function SessionDot({ x, y, radius, hollow, square }: SessionDotProps): ReactElement {
  const color = square ? colors.clay.ink : colors.primary.DEFAULT;
  return (
    <Rect
      x={x - radius}
      y={y - radius}
      width={2 * radius}
      height={2 * radius}
      rx={square ? 0 : radius}
      fill={hollow ? colors.card : color}
      stroke={color}
      strokeWidth={radius * 0.4}
    />
  );
}

interface SettingsRuleProps {
  x: number;
  from: number;
  to: number;
}

export function SettingsRule({ x, from, to }: SettingsRuleProps): ReactElement {
  return (
    <Path
      d={`M${x} ${from}V${to}`}
      stroke={colors.clay.ink}
      strokeWidth={1.5}
      strokeDasharray="4 3"
    />
  );
}

const LINE = {
  fill: 'none',
  stroke: colors.primary.DEFAULT,
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
} as const;

interface TrendLineProps {
  through: readonly (Point & { counted: boolean })[];
}

/** Solid between the sessions that count only, so that a short one does not read as a fall. */
export function TrendLine({ through }: TrendLineProps): ReactElement {
  const whole = through.map(({ x, y }, index) => `${index > 0 ? 'L' : 'M'}${x} ${y}`);
  const solid = through.map(
    ({ x, y, counted }, index) => `${counted && through[index - 1]?.counted ? 'L' : 'M'}${x} ${y}`,
  );
  return (
    <>
      <Path {...LINE} d={whole.join('')} strokeDasharray="1 4" />
      <Path {...LINE} d={solid.join('')} strokeWidth={2} testID="counted-line" />
    </>
  );
}

interface ChartLabelProps extends Point {
  anchor?: 'middle' | 'end';
  strong?: boolean;
  children: string;
}

export function ChartLabel({
  x,
  y,
  anchor = 'middle',
  strong,
  children,
}: ChartLabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={strong ? fonts.strong : fonts.regular}
      fontSize={12}
      fill={strong ? colors.ink : colors.muted}
    >
      {children}
    </Text>
  );
}
