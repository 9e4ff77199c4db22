import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SidePanel } from '@/components/layout/SidePanel';
import { Avatar } from '@/components/ui/Avatar';
import { FittedText } from '@/components/ui/FittedText';
import { Hint } from '@/components/ui/Text';
import { useAgainst } from '@/hooks/useOpponentName';
import { usePlayer } from '@/hooks/usePlayers';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { Side } from '@/rules/bout';
import { nextTurn } from '@/rules/table';

import { ballsToTap } from './balls-to-tap';
import type { BoutPlan } from './bout-plan';
import { LiveButton } from './LiveButton';
import { ControlBar, EndButton, KindButtons } from './LiveControls';
import { LiveStatus } from './LiveStatus';
import { LiveTable } from './LiveTable';
import { Scoreboard } from './Scoreboard';

export function OnePlayerBoard({ plan, side }: { plan: BoutPlan; side: Side }): ReactElement {
  const { t, say } = useWords();
  const { landscape, narrow, tablet } = useScreenShape();
  const [turns, setTurns] = useSetting('tableTurns');
  const player = usePlayer(side.playerId);
  const name = say.player(player);
  const { limit } = plan;
  const goal = limit.kind === 'balls' && !!limit.goal && t('setup.goalOf', limit);
  const details = joinDetails(player?.className, goal, useAgainst(side));

  const heading = (
    <>
      <View className="flex-row items-center gap-2 px-3 py-0.5">
        {!narrow && <Avatar name={name} />}
        <View className="flex-1">
          <FittedText
            role="heading"
            sizes={['heading', 'body', 'small']}
            lines={1}
            className="text-left"
          >
            {name}
          </FittedText>
          {!!details && (
            <Hint size="caption" numberOfLines={2} className="text-left">
              {details}
            </Hint>
          )}
        </View>
        <LiveButton
          iconOnly
          icon="rotate-right"
          label={t('live.turn')}
          effect="turn"
          prepare={() => () => setTurns(nextTurn(turns))}
          testID="turn-table"
        />
        <EndButton />
      </View>
      <Scoreboard scorer={plan.scorerType} />
    </>
  );
  const table = (
    <View className="flex-1 gap-1 p-1">
      <Hint size={tablet ? 'heading' : 'small'} className="text-center">
        {t(`live.instruction.${ballsToTap(plan)}`, { name })}
      </Hint>
      <LiveTable config={plan.configSnapshot} turns={turns} />
    </View>
  );

  return (
    <>
      {!landscape && heading}
      <SidePanel beside={table}>
        {landscape && <View className="flex-1">{heading}</View>}
        <View className={`gap-1 px-3 ${tablet ? 'py-2' : ''}`}>
          <LiveStatus />
          <KindButtons plan={plan} />
        </View>
        <ControlBar />
      </SidePanel>
    </>
  );
}
