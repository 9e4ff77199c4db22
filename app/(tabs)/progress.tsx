import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { StackRoutes, TabScreen } from '@/app/routes';
import { Scene } from '@/components/layout/Scene';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { GuardedBody } from '@/components/pin/Guarded';
import { ChoosePlayerButton } from '@/components/players/ChoosePlayerButton';
import { ClassView } from '@/components/progress/ClassView';
import { PupilView } from '@/components/progress/PupilView';
import { PROGRESS_VIEWS, type Selection } from '@/components/progress/selection';
import { Choice } from '@/components/shared/Choice';
import { dotted } from '@/components/shared/dotted';
import { PlayButton } from '@/components/shared/PlayButton';
import { Signpost } from '@/components/shared/Signpost';
import { usePinIsSet } from '@/hooks/usePin';
import { useAllPlayers, usePlayer } from '@/hooks/usePlayers';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { asScorer } from '@/rules/scorers';

export function ProgressTab({
  navigation: { navigate, setParams },
  route: { params },
}: TabScreen<'Progress'>): ReactElement {
  const { t, say } = useWords();
  const { wide } = useScreenShape();
  const guarded = usePinIsSet();
  const players = useAllPlayers();
  const player = usePlayer(params?.playerId);
  const latestPlayer = usePlayer(useSessions()[0]?.playerId);
  // Until a class is chosen, it is the one that played last.
  const [chosenClass, setChosenClass] = useState<{ className?: string }>();
  const selection: Selection = {
    wantedClass: (chosenClass ?? player ?? latestPlayer)?.className,
    onClassChange: useCallback((className?: string) => setChosenClass({ className }), []),
    wantedScorer: asScorer(params?.scorer),
    wantedGroup: params?.group,
    onShow: setParams,
  };
  const openSession = useCallback((id: string) => navigate('SavedSession', { id }), [navigate]);
  const play = useCallback((plan: StackRoutes['Setup']) => navigate('Setup', plan), [navigate]);

  if (players.length === 0) {
    return (
      <Screen title={t('tab.Progress')} subtitle={t('progress.subtitle')}>
        <ScrollBody>
          <Signpost
            icon="show-chart"
            title={t('progress.empty.title')}
            message={t('progress.empty.message')}
          >
            <PlayButton onPress={() => navigate('Home')} />
          </Signpost>
        </ScrollBody>
      </Screen>
    );
  }

  const ofClass = params?.view === 'class';
  const pupil = ofClass ? undefined : player;
  const subject = t(ofClass ? 'classView.subtitle' : 'progress.subtitle');
  const viewChoice = (
    <View className={wide ? 'w-72' : 'bg-background-0 px-4 pb-2'}>
      <Choice
        label={t('tab.Progress')}
        options={PROGRESS_VIEWS}
        chosen={ofClass ? 'class' : 'pupil'}
        nameOf={(view) => t(`progress.view.${view}`)}
        onChoose={(view) => setParams({ view })}
      />
    </View>
  );

  return (
    <Screen
      title={t('tab.Progress')}
      subtitle={pupil ? dotted(say.player(pupil), pupil.className) : subject}
      action={
        <>
          {pupil && (
            <ChoosePlayerButton
              iconOnly={!wide}
              label={t('players.change')}
              players={players}
              current={pupil}
              onChoose={(playerId) => setParams({ playerId })}
            />
          )}
          {wide && viewChoice}
        </>
      }
    >
      {!wide && viewChoice}
      <View className="flex-1">
        <Scene inView={!ofClass}>
          <PupilView
            {...selection}
            playerId={player?.id}
            onOpenSession={openSession}
            onPlay={play}
          />
        </Scene>
        {/* Behind a PIN, the class view must go away to lock again. */}
        {(ofClass || !guarded) && (
          <Scene inView={ofClass}>
            <GuardedBody>
              <ClassView {...selection} wantedOrder={params?.order} />
            </GuardedBody>
          </Scene>
        )}
      </View>
    </Screen>
  );
}
