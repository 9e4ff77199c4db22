import type { ReactElement, ReactNode } from 'react';
import { G, Text } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { fonts } from '@/constants/fonts';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { hasLayers } from '@/rules/scorers';
import type { Point } from '@/rules/table';
import { bonusOf, zonesOf, type ZoneConfig } from '@/rules/zones';

import type { Projection } from './projection';
import { zoneBox } from './TableTop';

const MARGIN_FONT_SIZE = 58;
const ZONE_FONT_SIZE = 80;

interface LabelProps extends Point {
  size: number;
  color: string;
  anchor?: 'start' | 'middle';
  children: string;
}

/** Text whose middle is at the height of a point of the diagram. */
export function TableLabel({
  x,
  y,
  size,
  color,
  anchor = 'middle',
  children,
}: LabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y + size * 0.36}
      textAnchor={anchor}
      fontFamily={fonts.strong}
      fontSize={size}
      fill={color}
    >
      {children}
    </Text>
  );
}

interface MarginLabelsProps {
  projection: Projection;
  hitterName?: string;
}

/** Along the margin's outer rim, where no cross is ever drawn. */
export function MarginLabels({ projection, hitterName }: MarginLabelsProps): ReactNode {
  const { t } = useWords();
  const labels = [
    { text: t('table.out'), y: 1.106 },
    { text: joinDetails(t('table.net'), hitterName), y: -0.106 },
  ];
  return labels.map(({ text, y }) => {
    const centre = projection.toDiagram({ x: 0.5, y });
    const isAtSide = projection.turns % 2 === 1;
    const angle = isAtSide ? 90 * Math.sign(centre.x - projection.width / 2) : 0;
    return (
      <G key={y} transform={`rotate(${angle} ${centre.x} ${centre.y})`}>
        <TableLabel {...centre} size={MARGIN_FONT_SIZE} color={colors.muted}>
          {text}
        </TableLabel>
      </G>
    );
  });
}

interface ZoneLabelsProps {
  projection: Projection;
  config: ZoneConfig;
}

/** What each zone is worth, in its upper left corner. A narrow zone gets the number alone. */
export function ZoneLabels({ projection, config }: ZoneLabelsProps): ReactNode {
  const { say } = useWords();
  return zonesOf(config).map((zone) => {
    const box = zoneBox(projection, config, zone);
    const bonus = bonusOf(config, zone);
    const worth = hasLayers(config.scorerType) ? `×${bonus}` : say.points(bonus);
    const roomNeeded = (worth.length * 0.56 + 0.8) * ZONE_FONT_SIZE;
    return (
      <TableLabel
        key={zone}
        x={box.x + Math.min(roomNeeded, box.width) / 2}
        y={box.y + 72}
        size={ZONE_FONT_SIZE}
        color={colors.sage.ink}
      >
        {roomNeeded <= box.width ? worth : String(bonus)}
      </TableLabel>
    );
  });
}
