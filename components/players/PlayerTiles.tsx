import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Grid } from '@/components/layout/Grid';
import { dotted } from '@/components/shared/dotted';
import { ShowMore } from '@/components/shared/ShowMore';
import { Checkable } from '@/components/ui/Checkable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRoster } from '@/hooks/useRoster';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import type { Player } from '@/rules/players';

import { ClassChips } from './ClassChips';

interface TileProps {
  player: Player;
  withClass: boolean;
  chosen: boolean;
  ticked?: boolean;
  onChoose: (id: string) => void;
}

const Tile = memo(function Tile({
  player,
  withClass,
  chosen,
  ticked,
  onChoose,
}: TileProps): ReactElement {
  const { t, say } = useWords();
  const name = dotted(say.player(player), withClass && player.className);
  const ground = chosen
    ? 'border-primary-600 bg-primary-100'
    : 'border-outline-100 bg-background-0';
  return (
    <Checkable
      role="radio"
      checked={chosen}
      aria-label={ticked ? `${name}, ${t('setup.playedToday')}` : undefined}
      onPress={() => onChoose(player.id)}
      testID="player-tile"
      className={`min-h-12 grow flex-row items-center justify-center gap-0.5 rounded-xl border p-1 active:bg-primary-50 ${ground}`}
    >
      <Text variant="label" tone={chosen ? 'primary' : 'plain'} className="shrink text-center">
        {name}
      </Text>
      {ticked && <Icon name="check" tone="primary" size={16} />}
    </Checkable>
  );
});

interface PlayerTilesProps {
  players: readonly Player[];
  wantedClass: string | undefined;
  onClassChange: (className: string | undefined) => void;
  chosenId?: string;
  tickedIds?: ReadonlySet<string>;
  /** How many tiles to draw for now. */
  atMost?: number;
  onChoose: (id: string) => void;
}

/** The class first, then a tile for each of its players. */
export function PlayerTiles({
  players,
  wantedClass,
  onClassChange,
  chosenId,
  tickedIds,
  atMost,
  onChoose,
}: PlayerTilesProps): ReactElement {
  const { t } = useWords();
  const { narrow, short, landscape } = useScreenShape();
  const columns = landscape && !short ? 4 : 3;
  const { classes, className, members } = useRoster(players, wantedClass);
  return (
    <>
      {classes.length > 0 && (
        <ClassChips
          classes={classes}
          chosen={className}
          onChoose={onClassChange}
          otherwise={t('players.allClasses')}
        />
      )}
      <ShowMore key={className} items={members} step={className || members.length <= 40 ? 40 : 18}>
        {(shown) => (
          <View role="radiogroup" aria-label={t('setup.player')}>
            <Grid columns={narrow ? 2 : columns}>
              {shown.slice(0, atMost).map((player) => (
                <Tile
                  key={player.id}
                  player={player}
                  withClass={!className && classes.length > 1}
                  chosen={player.id === chosenId}
                  ticked={tickedIds?.has(player.id)}
                  onChoose={onChoose}
                />
              ))}
            </Grid>
          </View>
        )}
      </ShowMore>
    </>
  );
}
