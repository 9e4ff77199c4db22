import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { TextRoom } from '@/components/layout/TextRoom';
import { RowGroup } from '@/components/shared/RowGroup';
import { Avatar } from '@/components/ui/Avatar';
import { Strong } from '@/components/ui/Text';
import { longestWordWidth } from '@/components/ui/text-width';
import { useScreenShape } from '@/hooks/useScreenShape';
import type { MarkColumn } from '@/rules/marks';
import type { Player } from '@/rules/players';

import { CellRow, HeadingCell, MarkCell } from './SheetCells';

/** The padding, and on a wide screen the avatar too. */
const AROUND_NAME = { phone: 10, wide: 54 };

interface MarkTableProps {
  pupils: readonly Player[];
  columns: readonly MarkColumn[];
  onOpenPupil: (pupil: Player) => void;
  onOpenColumn: (column: MarkColumn) => void;
  onOpenMark: (column: MarkColumn, pupil: Player) => void;
  /** Further rows. */
  children: ReactNode;
}

/** One line a pupil, and one column a scorer. A name too long for its place goes above its marks. */
export function MarkTable({ pupils, columns, children, ...links }: MarkTableProps): ReactElement {
  const { wide } = useScreenShape();
  return (
    <RowGroup>
      <View className="flex-row justify-end bg-card pr-1">
        <CellRow wide={wide}>
          {columns.map((column) => (
            <HeadingCell
              key={column.scorer}
              column={column}
              wide={wide}
              onPress={() => links.onOpenColumn(column)}
            />
          ))}
        </CellRow>
      </View>
      {pupils.map((pupil) => (
        <View
          key={pupil.id}
          testID="sheet-row"
          className="flex-row flex-wrap items-center justify-end bg-card pr-1"
        >
          <TextRoom
            atLeast={longestWordWidth(pupil.name, 'small') + AROUND_NAME[wide ? 'wide' : 'phone']}
            className="min-w-12"
          >
            <Pressable
              role="button"
              onPress={() => links.onOpenPupil(pupil)}
              testID="sheet-pupil"
              className="min-h-12 flex-row items-center gap-2 pl-2.5 active:bg-primary-tint web:-outline-offset-2"
            >
              {wide && <Avatar name={pupil.name} />}
              <Strong size="small" className="flex-1 text-left">
                {pupil.name}
              </Strong>
            </Pressable>
          </TextRoom>
          <CellRow wide={wide}>
            {columns.map((column) => (
              <MarkCell
                key={column.scorer}
                column={column}
                pupil={pupil}
                wide={wide}
                onPress={() => links.onOpenMark(column, pupil)}
              />
            ))}
          </CellRow>
        </View>
      ))}
      {children}
    </RowGroup>
  );
}
