import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { dotted } from '@/components/shared/dotted';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import type { Player } from '@/rules/players';
import type { Conditions } from '@/rules/session';
import { MIN_LAYERS } from '@/rules/setup';

interface StartBarProps {
  conditions: Conditions;
  player?: Player;
  opponentTooLong: boolean;
  /** Given where a long class list can push the conditions out of view: the bar then repeats them. */
  onShowConditions?: () => void;
  onStart: (playerId: string) => void;
}

export function StartBar({
  conditions,
  player,
  opponentTooLong,
  onShowConditions,
  onStart,
}: StartBarProps): ReactElement {
  const { t, say } = useWords();
  const { layers, configSnapshot } = conditions;
  const missing = t(player ? 'setup.shortenOpponent' : 'setup.choosePlayer');
  const ready = player && !opponentTooLong;
  return (
    <>
      {onShowConditions && (
        <Pressable
          role="button"
          onPress={onShowConditions}
          testID="setup-summary"
          className="-my-2 min-h-12 w-full flex-row items-center justify-center gap-1.5 active:opacity-60"
        >
          <Icon name="tune" tone="primary" size={18} />
          <Hint tone="primary" className="shrink">
            {dotted(
              say.format(conditions),
              say.zones(configSnapshot),
              layers.length === MIN_LAYERS && say.layers(layers),
            )}
          </Hint>
        </Pressable>
      )}
      <Button
        variant="solid"
        icon={ready ? 'play-arrow' : undefined}
        label={ready ? t('setup.start', { name: player.name }) : missing}
        disabled={!ready}
        onPress={() => player && onStart(player.id)}
        testID="start"
        className="w-full"
      />
    </>
  );
}
