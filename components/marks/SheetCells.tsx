import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Hint, Strong } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/TextScale';
import { variants } from '@/components/ui/variants';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { joinDetails, NO_VALUE } from '@/i18n/formats';
import type { MarkColumn } from '@/rules/marks';
import type { Player } from '@/rules/players';
import { sizeOf } from '@/rules/zones';

import { MarkLevel } from './LevelBadge';

/** From this width, a level's name fits beside its percentage. */
const WIDTH_FOR_ONE_LINE = 1000;

const DENSITIES = {
  narrow: { text: 'caption', points: 54, levelNames: false, stacked: true },
  phone: { text: 'small', points: 62, levelNames: false, stacked: true },
  wide: { text: 'small', points: 126, levelNames: true, stacked: true },
  widest: { text: 'small', points: 186, levelNames: true, stacked: false },
} as const;

type Density = (typeof DENSITIES)[keyof typeof DENSITIES];

/** How much a cell of the sheet shows on this screen, and its width. */
export function useDensity(): Density {
  const { narrow, wide } = useScreenShape();
  if (useWindowDimensions().width >= WIDTH_FOR_ONE_LINE) return DENSITIES.widest;
  if (wide) return DENSITIES.wide;
  return narrow ? DENSITIES.narrow : DENSITIES.phone;
}

const cellStyle = variants({
  base: 'min-h-12 flex-1 flex-row flex-wrap content-center items-center',
  variants: {
    stacked: { false: 'gap-x-1.5', true: 'justify-center' },
    pressable: { true: 'active:bg-primary-tint web:-outline-offset-2' },
  },
});

/** A line's cells, as wide as those of every other line. */
export function CellRow({
  density,
  children,
}: {
  density: Density;
  children: ReactNode[];
}): ReactElement {
  return (
    <View className="flex-row" style={{ width: children.length * density.points * useTextScale() }}>
      {children}
    </View>
  );
}

interface CellProps {
  column: MarkColumn;
  density: Density;
  onPress: () => void;
}

export function HeadingCell({
  column: { scorer, targets, target },
  density: { levelNames, stacked },
  onPress,
}: CellProps): ReactElement {
  const { t, format } = useWords();
  const scoring = targets.get(target);
  const size = scoring && sizeOf(scoring.configSnapshot);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      testID={`column-${scorer}`}
      className={cellStyle({ stacked, pressable: true })}
    >
      <Strong
        size={levelNames ? 'small' : 'caption'}
        tone="primary"
        className={stacked ? 'w-full text-center' : ''}
      >
        {t(`scorer.${scorer}.${levelNames ? 'short' : 'brief'}`)}
      </Strong>
      {levelNames && size && (
        <Hint size="caption">{t('marks.zoneSize', { size: format.percent(size.pct) })}</Hint>
      )}
      <Icon name="chevron-right" size={16} />
    </Pressable>
  );
}

export function MarkCell({
  column: { scorer, marks },
  density: { text, levelNames, stacked },
  pupil,
  onPress,
}: CellProps & { pupil: Player }): ReactElement {
  const { t, format } = useWords();
  const mark = marks.get(pupil.id);
  if (!mark) {
    return (
      <View className={cellStyle({ stacked })}>
        <Hint>{NO_VALUE}</Hint>
      </View>
    );
  }

  const percent = format.ratio(mark.percent);
  const hasStrays = mark.strays.length > 0;
  const label = joinDetails(
    t(`scorer.${scorer}.name`),
    percent,
    mark.level && t(`levels.name.${mark.level}`),
    hasStrays && t('marks.strays'),
  );
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      testID={`cell-${scorer}`}
      className={cellStyle({ stacked, pressable: true })}
    >
      <Strong size={text} testID={`mark-${scorer}`} className={stacked ? 'w-full text-center' : ''}>
        {percent}
      </Strong>
      <MarkLevel mark={mark} brief={!levelNames} />
      {hasStrays && <Icon name="error-outline" tone="clay" size={16} />}
    </Pressable>
  );
}
