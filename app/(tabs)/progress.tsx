import { useState, type ReactElement } from 'react';

import type { TabScreen } from '@/app/routes';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { GuardedBody } from '@/components/pin/Guarded';
import { ChoosePlayerButton } from '@/components/players/ChoosePlayerButton';
import { PlayerTiles } from '@/components/players/PlayerTiles';
import { ClassView } from '@/components/progress/ClassView';
import { PupilSeries } from '@/components/progress/PupilSeries';
import { Choice } from '@/components/shared/Choice';
import { dotted } from '@/components/shared/dotted';
import { PlayButton } from '@/components/shared/PlayButton';
import { ScorerChips } from '@/components/shared/ScorerChips';
import { Signpost } from '@/components/shared/Signpost';
import { useAllPlayers, usePlayer } from '@/hooks/usePlayers';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { asScorer, SCORERS } from '@/rules/scorers';

const VIEWS = ['pupil', 'class'] as const;

export function ProgressTab({
  navigation,
  route: { params },
}: TabScreen<'Progress'>): ReactElement {
  const { t, say } = useWords();
  const { wide } = useScreenShape();
  const players = useAllPlayers();
  const player = usePlayer(params?.playerId);
  const [latest] = useSessions({ playerId: player?.id });
  const latestPlayer = usePlayer(latest?.playerId);
  // Until a class is chosen, it is the one that played last.
  const [chosenClass, setChosenClass] = useState<{ className?: string }>();
  const classChoice = {
    wantedClass: (chosenClass ?? player ?? latestPlayer)?.className,
    onClassChange: (className?: string) => setChosenClass({ className }),
  };
  const wantedScorer = asScorer(params?.scorer);
  const scorer = wantedScorer ?? latest?.scorerType ?? SCORERS[0];
  const view = params?.view === 'class' ? 'class' : 'pupil';
  const showPupil = (playerId: string): void => navigation.setParams({ playerId });
  const showScorer = (chosen: string): void => navigation.setParams({ scorer: chosen });

  const viewChoice = (
    <Choice
      label={t('tab.Progress')}
      options={VIEWS}
      chosen={view}
      nameOf={(option) => t(`progress.view.${option}`)}
      onChoose={(chosen) => navigation.setParams({ view: chosen })}
    />
  );

  if (players.length === 0) {
    return (
      <Screen title={t('tab.Progress')} subtitle={t('progress.subtitle')}>
        <ScrollBody>
          <Signpost
            icon="show-chart"
            title={t('progress.empty.title')}
            message={t('progress.empty.message')}
          >
            <PlayButton onPress={() => navigation.navigate('Home')} />
          </Signpost>
        </ScrollBody>
      </Screen>
    );
  }

  if (view === 'class') {
    return (
      <Screen title={t('tab.Progress')} subtitle={t('classView.subtitle')}>
        <GuardedBody top={viewChoice}>
          <ClassView
            top={viewChoice}
            {...classChoice}
            wantedScorer={wantedScorer}
            onScorerChange={showScorer}
            onOpenPupil={(playerId, shown) =>
              navigation.setParams({ view: 'pupil', playerId, scorer: shown })
            }
          />
        </GuardedBody>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('tab.Progress')}
      subtitle={player ? dotted(say.player(player), player.className) : t('progress.subtitle')}
      action={
        player && (
          <ChoosePlayerButton
            iconOnly={!wide}
            label={t('players.change')}
            players={players}
            current={player}
            onChoose={showPupil}
          />
        )
      }
    >
      <ScrollBody reading={!player}>
        {viewChoice}
        {player ? (
          <>
            <ScorerChips options={SCORERS} chosen={scorer} onChoose={showScorer} />
            <PupilSeries
              key={player.id + scorer}
              playerId={player.id}
              scorer={scorer}
              onOpenSession={(id) => navigation.navigate('SavedSession', { id })}
              onPlay={() => navigation.navigate('Setup', { scorer, playerId: player.id })}
            />
          </>
        ) : (
          <Section title={t('players.choose')}>
            <PlayerTiles players={players} {...classChoice} onChoose={showPupil} />
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
