import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { LeaveQuestion } from '@/components/live/LeaveQuestion';
import { LiveButton } from '@/components/live/LiveButton';
import { LiveControls } from '@/components/live/LiveControls';
import { LiveTable } from '@/components/live/LiveTable';
import { Scoreboard } from '@/components/live/Scoreboard';
import { TouchSurface } from '@/components/live/TouchSurface';
import { TextScale } from '@/components/ui/TextScale';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOpenSession } from '@/hooks/useOpenSession';
import { usePlayer } from '@/hooks/usePlayers';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';
import { buttonKinds } from '@/rules/scorers';
import { nextTurn } from '@/rules/table';
import type { ZoneConfig } from '@/rules/zones';

/** Reads nothing that a tap changes: the marks and the figures follow the session themselves. */
export function Live({ config }: { config: ZoneConfig }): ReactElement {
  const { t, say } = useWords();
  const { live } = useServices();
  const { landscape, narrow, short } = useScreenShape();
  const [turns, setTurns] = useSetting('tableTurns');
  const name = say.player(usePlayer(useOpenSession(({ playerId }) => playerId)));
  const layers = useOpenSession((session) => session.layers) ?? [];
  const guard = useLeaveGuard(true, live.pause);
  const { scorerType } = config;
  const scoreboard = <Scoreboard scorer={scorerType} />;

  return (
    <>
      <TouchSurface>
        <TextScale max={short || narrow ? 1 : 1.2}>
          <Screen
            title={name}
            titleLines={1}
            subtitle={t('live.instruction', { name })}
            action={
              <>
                <LiveButton
                  iconOnly
                  icon="rotate-right"
                  label={t('live.turn')}
                  onPress={() => setTurns(nextTurn(turns))}
                  testID="turn-table"
                />
                <LiveButton
                  variant="caution"
                  icon={narrow ? undefined : 'stop'}
                  label={t('live.end')}
                  onPress={live.end}
                  testID="end"
                />
              </>
            }
          >
            <View
              className={`flex-1 gap-2 py-2 ${landscape ? 'flex-row' : ''} ${narrow ? 'px-2' : 'px-3'}`}
            >
              {!landscape && scoreboard}
              <LiveTable config={config} turns={turns} />
              <View className={landscape ? 'w-[350px] max-w-[55%] justify-between gap-2' : ''}>
                {landscape && scoreboard}
                <LiveControls kinds={buttonKinds({ scorerType, layers })} />
              </View>
            </View>
          </Screen>
        </TextScale>
      </TouchSurface>
      {guard.asking && <LeaveQuestion guard={guard} />}
    </>
  );
}
