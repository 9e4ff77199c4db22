import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { fonts } from '@/constants/fonts';
import { useWords } from '@/hooks/useWords';
import type { Point } from '@/rules/table';
import { bonusOf, zonesOf, type ZoneConfig } from '@/rules/zones';

import type { Projection } from './projection';
import { zoneBox } from './TableTop';

const MARGIN_FONT_SIZE = 64;
const ZONE_FONT_SIZE = 80;

interface LabelProps extends Point {
  size: number;
  color?: string;
  children: string;
}

/** Upright text, centred on a point of the diagram. */
export function TableLabel({
  x,
  y,
  size,
  color = colors.table.line,
  children,
}: LabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y + size * 0.36}
      textAnchor="middle"
      fontFamily={fonts.strong}
      fontSize={size}
      fill={color}
    >
      {children}
    </Text>
  );
}

/** In a margin at the side, the letters stack like a hotel sign so as to stay upright. */
export function MarginLabels({ projection }: { projection: Projection }): ReactNode {
  const { t } = useWords();
  const words = [
    { word: t('table.out'), y: 1.072 },
    { word: t('table.net'), y: -0.085 },
  ];
  return words.flatMap(({ word, y }) => {
    const centre = projection.toDiagram({ x: 0.5, y });
    const lines = projection.turns % 2 === 0 ? [word] : [...word];
    return lines.map((line, index) => (
      <TableLabel
        key={word + index}
        x={centre.x}
        y={centre.y + (index - (lines.length - 1) / 2) * MARGIN_FONT_SIZE * 1.1}
        size={MARGIN_FONT_SIZE}
        color={colors.typography[700]}
      >
        {line}
      </TableLabel>
    ));
  });
}

/** What each zone is worth, in its upper left corner. A narrow zone gets the number alone. */
export function ZoneLabels({
  projection,
  config,
}: {
  projection: Projection;
  config: ZoneConfig;
}): ReactNode {
  const { say } = useWords();
  return zonesOf(config).map((zone) => {
    const box = zoneBox(projection, config, zone);
    const bonus = bonusOf(config, zone);
    const inWords = config.scorerType === 'exchanges' ? `×${bonus}` : say.points(bonus);
    const roomNeeded = (inWords.length * 0.56 + 0.8) * ZONE_FONT_SIZE;
    return (
      <TableLabel
        key={zone}
        x={box.x + Math.min(roomNeeded, box.width) / 2}
        y={box.y + 72}
        size={ZONE_FONT_SIZE}
      >
        {roomNeeded <= box.width ? inWords : String(bonus)}
      </TableLabel>
    );
  });
}
