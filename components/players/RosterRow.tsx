import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/components/shared/CardRow';
import { RowButton } from '@/components/shared/RowButton';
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
            <RowButton
              icon="edit"
              label={t('players.editNamed', { name })}
              onPress={() => onRequest({ player, to: 'edit' })}
            />
            <RowButton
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
