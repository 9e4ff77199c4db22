import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ShowMore } from '@/components/shared/ShowMore';
import { Avatar } from '@/components/ui/Avatar';
import { cardStyle } from '@/components/ui/Card';
import { Checkable } from '@/components/ui/Checkable';
import { Icon } from '@/components/ui/Icon';
import { Hint, Strong } from '@/components/ui/Text';
import { longestWordWidth } from '@/components/ui/text-width';
import { useTextScale } from '@/components/ui/TextScale';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { classOf } from '@/rules/class-names';
import type { Player } from '@/rules/players';
import { TABLE_SIZE } from '@/rules/rotation';

const LARGEST_CLASS = 40;
const PADDING = 22;
const DISC_ROOM = 42;
/** The longest word that fits beside the disc on most screens. */
const WORD_ROOM = 96;

interface PlayerTilesProps {
  players: readonly Player[];
  chosenIds: readonly (string | undefined)[];
  /** More than one can be chosen. */
  several?: boolean;
  captionOf?: (player: Player) => string | undefined;
  onPress: (player: Player) => void;
  tileTestID?: string;
}

/** Pupils to choose from. Rather than break, a long name takes the disc's place, then more of its row. */
export function PlayerTiles({
  players,
  chosenIds,
  several,
  captionOf,
  onPress,
  tileTestID = 'player-tile',
}: PlayerTilesProps): ReactElement {
  const { t, say } = useWords();
  const { tablet, landscape } = useScreenShape();
  const scale = useTextScale();
  const mixesClasses = new Set(players.map(classOf)).size > 1;
  const share =
    tablet && landscape && players.length > TABLE_SIZE.max ? 'min-w-[33.3%]' : 'min-w-[50%]';

  function tile(player: Player): ReactElement {
    const name = say.player(player);
    const caption = joinDetails(mixesClasses && player.className, captionOf?.(player));
    const chosen = chosenIds.includes(player.id);
    const wordWidth =
      Math.max(longestWordWidth(name, 'small'), longestWordWidth(caption, 'caption')) * scale;
    const withDisc = wordWidth <= WORD_ROOM;
    const disc = chosen ? (
      <Icon name="check-circle" tone="primary" size={36} />
    ) : (
      <Avatar name={player.name} />
    );
    const className =
      'min-h-14 grow flex-row items-center gap-1.5 py-1 pl-2 pr-1 active:opacity-60';
    return (
      <View
        key={player.id}
        className={`max-w-full p-1 ${share}`}
        style={{ width: wordWidth + PADDING + (withDisc ? DISC_ROOM : 0) }}
      >
        <Checkable
          role={several ? 'checkbox' : 'radio'}
          checked={chosen}
          onPress={() => onPress(player)}
          testID={tileTestID}
          className={cardStyle({ chosen, className })}
        >
          {withDisc && disc}
          <View className="flex-1">
            <Strong size="small" className="text-left">
              {name}
            </Strong>
            {!!caption && (
              <Hint size="caption" tone={chosen ? 'primary' : 'muted'}>
                {caption}
              </Hint>
            )}
          </View>
        </Checkable>
      </View>
    );
  }

  return (
    <ShowMore items={players} step={LARGEST_CLASS}>
      {(shown) => (
        // Without the outer row, a phone stretches each tile to the height of the whole grid.
        <View className="-m-1 flex-row items-start">
          <View
            role={several ? 'group' : 'radiogroup'}
            aria-label={t('tab.Players')}
            className="flex-1 flex-row flex-wrap"
          >
            {shown.map(tile)}
          </View>
        </View>
      )}
    </ShowMore>
  );
}
