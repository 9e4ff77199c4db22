import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/components/shared/CardRow';
import { IconButton } from '@/components/ui/IconButton';
import { useWords } from '@/hooks/useWords';
import type { Player } from '@/rules/players';

export interface RosterRequest {
  player: Player;
  to: 'open' | 'edit' | 'delete';
}

interface RosterRowProps {
  player: Player;
  onRequest: (request: RosterRequest) => void;
}

export const RosterRow = memo(function RosterRow({
  player,
  onRequest,
}: RosterRowProps): ReactElement {
  const { t } = useWords();
  const { name } = player;
  return (
    <View className="pb-2">
      <CardRow
        title={name}
        subtitle={player.className}
        onPress={() => onRequest({ player, to: 'open' })}
        testID="player-row"
        buttons={
          <>
            <IconButton
              icon="edit"
              label={t('players.editNamed', { name })}
              onPress={() => onRequest({ player, to: 'edit' })}
            />
            <IconButton
              icon="delete-outline"
              label={t('players.deleteNamed', { name })}
              onPress={() => onRequest({ player, to: 'delete' })}
            />
          </>
        }
      />
    </View>
  );
});
