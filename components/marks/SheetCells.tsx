import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Hint, Strong } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/TextScale';
import { variants } from '@/components/ui/variants';
import { useWords } from '@/hooks/useWords';
import { joinDetails, NO_VALUE } from '@/i18n/formats';
import type { MarkColumn } from '@/rules/marks';
import type { Player } from '@/rules/players';
import { sizeOf } from '@/rules/zones';

import { MarkLevel } from './LevelBadge';

const CELL_WIDTH = { phonePoints: 60, widePercent: 19.5 };

const cellStyle = variants({
  base: 'min-h-12 flex-1 flex-row flex-wrap content-center items-center active:bg-primary-tint web:-outline-offset-2',
  variants: { wide: { true: 'gap-x-1.5', false: 'justify-center' } },
});

interface CellRowProps {
  wide: boolean;
  children: ReactNode[];
}

/** A line's cells, as wide as those of every other line. */
export function CellRow({ wide, children }: CellRowProps): ReactElement {
  const points = children.length * CELL_WIDTH.phonePoints * useTextScale();
  return (
    <View
      className="flex-row"
      style={{ width: wide ? `${children.length * CELL_WIDTH.widePercent}%` : points }}
    >
      {children}
    </View>
  );
}

interface CellProps extends Pick<PressableProps, 'onPress'> {
  column: MarkColumn;
  wide: boolean;
}

export function HeadingCell({
  column: { scorer, targets, target },
  wide,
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
      className={cellStyle({ wide })}
    >
      <Strong
        size={wide ? 'small' : 'caption'}
        tone="primary"
        className={wide ? '' : 'w-full text-center'}
      >
        {t(`scorer.${scorer}.${wide ? 'short' : 'brief'}`)}
      </Strong>
      {size && <Hint size="caption">{format.percent(size.pct)}</Hint>}
      <Icon name="chevron-right" size={16} />
    </Pressable>
  );
}

export function MarkCell({
  column: { scorer, marks },
  pupil,
  wide,
  onPress,
}: CellProps & { pupil: Player }): ReactElement {
  const { t, format } = useWords();
  const mark = marks.get(pupil.id);
  if (!mark) {
    return (
      <View className={cellStyle({ wide })}>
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
      className={cellStyle({ wide })}
    >
      <Strong size="small" testID={`mark-${scorer}`} className={wide ? '' : 'w-full text-center'}>
        {percent}
      </Strong>
      <MarkLevel mark={mark} brief={!wide} />
      {hasStrays && <Icon name="error-outline" tone="clay" size={16} />}
    </Pressable>
  );
}
