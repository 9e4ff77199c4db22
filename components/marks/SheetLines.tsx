import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { TextRoom } from '@/components/layout/TextRoom';
import { Avatar } from '@/components/ui/Avatar';
import { Strong } from '@/components/ui/Text';
import { longestWordWidth } from '@/components/ui/text-width';
import type { MarkColumn } from '@/rules/marks';
import type { Player } from '@/rules/players';

import { CellRow, HeadingCell, MarkCell, useDensity } from './SheetCells';

const NAME_PADDING = 10;
const AVATAR_ROOM = 44;

interface MarkHeadingsProps {
  columns: readonly MarkColumn[];
  onOpen: (column: MarkColumn) => void;
}

export function MarkHeadings({ columns, onOpen }: MarkHeadingsProps): ReactElement {
  const density = useDensity();
  return (
    <View className="flex-row justify-end bg-page pr-1">
      <CellRow density={density}>
        {columns.map((column) => (
          <HeadingCell
            key={column.scorer}
            column={column}
            density={density}
            onPress={() => onOpen(column)}
          />
        ))}
      </CellRow>
    </View>
  );
}

interface MarkLineProps {
  pupil: Player;
  columns: readonly MarkColumn[];
  onOpenPupil: () => void;
  onOpenMark: (column: MarkColumn) => void;
}

/** A pupil and their marks. A name too long for its place goes above them. */
export function MarkLine({ pupil, columns, onOpenPupil, onOpenMark }: MarkLineProps): ReactElement {
  const density = useDensity();
  const withAvatar = !density.stacked;
  const aroundName = NAME_PADDING + (withAvatar ? AVATAR_ROOM : 0);
  return (
    <View testID="sheet-row" className="flex-row flex-wrap items-center justify-end bg-card pr-1">
      <TextRoom
        atLeast={longestWordWidth(pupil.name, density.text) + aroundName}
        className="min-w-12"
      >
        <Pressable
          role="button"
          onPress={onOpenPupil}
          testID="sheet-pupil"
          className="min-h-12 flex-row items-center gap-2 pl-2.5 active:bg-primary-tint web:-outline-offset-2"
        >
          {withAvatar && <Avatar name={pupil.name} />}
          <Strong size={density.text} className="flex-1 text-left">
            {pupil.name}
          </Strong>
        </Pressable>
      </TextRoom>
      <CellRow density={density}>
        {columns.map((column) => (
          <MarkCell
            key={column.scorer}
            column={column}
            pupil={pupil}
            density={density}
            onPress={() => onOpenMark(column)}
          />
        ))}
      </CellRow>
    </View>
  );
}
