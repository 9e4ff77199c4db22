import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenSession } from '@/hooks/useOpenSession';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { canUndo } from '@/rules/recording';
import type { ImpactKind } from '@/rules/scorers';

import { KindButton } from './KindButton';
import { LiveButton } from './LiveButton';
import { LiveStatus } from './LiveStatus';

export function LiveControls({ kinds }: { kinds: readonly ImpactKind[] }): ReactElement {
  const { t } = useWords();
  const { live } = useServices();
  const paused = useOpenSession(({ state }) => state === 'paused');
  const undoable = useOpenSession(canUndo);
  return (
    <View className="gap-2">
      <LiveStatus />
      <View className="flex-row gap-2">
        {kinds.map((kind) => (
          <KindButton key={kind} kind={kind} crowded={kinds.length > 2} />
        ))}
      </View>
      <View className="flex-row gap-2">
        <LiveButton
          icon="undo"
          label={t('live.undo')}
          disabled={!undoable}
          onPress={live.undo}
          testID="undo"
          className="flex-1"
        />
        <LiveButton
          variant={paused ? 'solid' : 'outline'}
          icon={paused ? 'play-arrow' : 'pause'}
          label={t(paused ? 'live.resume' : 'live.pause')}
          onPress={paused ? live.resume : live.pause}
          testID="pause"
          className="flex-1"
        />
      </View>
    </View>
  );
}
