import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hint, Strong } from '@/components/ui/Text';
import { useBout } from '@/hooks/useBout';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { QuarterTurns } from '@/rules/table';

import { ballsToTap } from './balls-to-tap';
import type { BoutPlan } from './bout-plan';
import { LimitBar, LiveClock } from './LiveClock';
import {
  ClockButton,
  ControlBar,
  EndButton,
  KindButtons,
  SwapEndsButton,
  UndoButton,
} from './LiveControls';
import { LiveStatus } from './LiveStatus';
import { LiveTable } from './LiveTable';
import { sideLook } from './side-looks';
import { SideScore } from './SideScore';

interface HalfProps {
  plan: BoutPlan;
  names: readonly string[];
  side: number;
  turns: QuarterTurns;
}

/** The half that a side aims at. Until the first ball, it says whose it is and who stands there. */
function Half({ plan, names, side, turns }: HalfProps): ReactElement {
  const { t } = useWords();
  const { tablet, landscape } = useScreenShape();
  const size = tablet ? 'body' : 'caption';
  const beforeFirstBall = useBout(({ balls, state }) => balls.length === 0 && state === 'running');
  const name = names[side] ?? '';
  return (
    <View className="flex-1 flex-row gap-1">
      {!landscape && <SideScore side={side} name={name} />}
      <LiveTable config={plan.configSnapshot} turns={turns} hitter={{ side, name }}>
        {beforeFirstBall && (
          <View className="pointer-events-none absolute inset-x-[8%] inset-y-0 items-center justify-center">
            <View className={`max-w-full gap-1 rounded-xl p-2 ${sideLook(side).ground}`}>
              <Strong size={size} className="text-center">
                {t(`live.instruction.${ballsToTap(plan)}`, { name })}
              </Strong>
              <Hint size={size} className="text-center">
                {t('live.standsHere', { name: names[1 - side] })}
              </Hint>
            </View>
          </View>
        )}
      </LiveTable>
    </View>
  );
}

/** Two halves net to net: side by side on a screen on its side, else one above the other. */
export function TwoPlayerBoard({ plan }: { plan: BoutPlan }): ReactElement {
  const { say } = useWords();
  const { landscape, tablet } = useScreenShape();
  const all = useAllPlayers();
  const players = plan.sides.map(({ playerId }) => all.find(({ id }) => id === playerId));
  const areNamesakes = players[0]?.name === players[1]?.name;
  const names = players.map((player) =>
    joinDetails(say.player(player), areNamesakes && player?.className),
  );
  const [first, second] = plan.endsSwapped ? [1, 0] : [0, 1];

  const score = (side: number): ReactElement => <SideScore side={side} name={names[side] ?? ''} />;
  const clock = (
    <View className="items-center px-2">
      <LiveClock size={tablet ? 'hero' : 'title'} />
      <LimitBar />
    </View>
  );

  return (
    <>
      <View
        className={`flex-row items-center justify-between gap-2 px-3 ${tablet ? 'py-1' : 'py-0.5'}`}
      >
        {landscape ? score(first) : <SwapEndsButton className="shrink" />}
        {clock}
        {landscape ? score(second) : <EndButton />}
      </View>
      <View className={`flex-1 gap-1 px-1 ${landscape ? 'flex-row' : ''}`}>
        <Half plan={plan} names={names} side={first} turns={landscape ? 3 : 0} />
        <Half plan={plan} names={names} side={second} turns={landscape ? 1 : 2} />
      </View>
      <LiveStatus names={names} />
      <View className={`flex-row items-center gap-2 px-3 ${landscape ? 'pb-2 pt-1' : ''}`}>
        {landscape && <EndButton />}
        {landscape && <SwapEndsButton iconOnly={!tablet} className="mr-2" />}
        <View className="flex-1">
          <KindButtons plan={plan} />
        </View>
        {landscape && <UndoButton iconOnly={!tablet} className="ml-2" />}
        {landscape && <ClockButton iconOnly />}
      </View>
      {!landscape && <ControlBar />}
    </>
  );
}
