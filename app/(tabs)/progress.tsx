import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TabScreen } from '@/app/routes';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { MarkSheet } from '@/components/marks/MarkSheet';
import { GuardedBody } from '@/components/pin/Guarded';
import { PupilChoice } from '@/components/progress/PupilChoice';
import { PupilProgress } from '@/components/progress/PupilProgress';
import { EmptyMessage } from '@/components/shared/EmptyMessage';
import { PlayButton } from '@/components/shared/PlayButton';
import { Segments } from '@/components/ui/Segments';
import { useClassInView } from '@/hooks/useClasses';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useShownPupil } from '@/hooks/useShownPupil';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { Player } from '@/rules/players';

const VIEWS = ['pupil', 'class'] as const;

function PupilView({
  player,
  navigation: { navigate, setParams },
  route: { params = {} },
}: TabScreen<'Progress'> & { player?: Player }): ReactElement {
  return (
    <ScrollBody>
      <PupilChoice
        player={player}
        onChoose={(playerId) => setParams({ playerId, scorer: undefined, group: undefined })}
      />
      {player && (
        <PupilProgress
          player={player}
          choices={params}
          onChoose={setParams}
          onOpenSession={(id) => navigate('SavedSession', { id })}
          onPlay={(scorer) => navigate('Setup', { scorer, playerId: player.id })}
        />
      )}
    </ScrollBody>
  );
}

export function ProgressTab(screen: TabScreen<'Progress'>): ReactElement {
  const { t } = useWords();
  const { navigate, setParams } = screen.navigation;
  const { className } = useClassInView();
  const player = useShownPupil(screen.route.params?.playerId, () =>
    setParams({ playerId: undefined }),
  );
  const ofClass = screen.route.params?.view === 'class';

  if (useAllPlayers().length === 0) {
    return (
      <Screen title={t('tab.Progress')}>
        <ScrollBody>
          <EmptyMessage
            icon="show-chart"
            title={t('progress.empty.title')}
            message={t('progress.empty.message')}
          >
            <PlayButton onPress={() => navigate('Home')} />
          </EmptyMessage>
        </ScrollBody>
      </Screen>
    );
  }

  const viewChoice = (
    <View className="w-44">
      <Segments
        label={t('tab.Progress')}
        options={VIEWS}
        chosen={ofClass ? 'class' : 'pupil'}
        nameOf={(view) => t(`progress.view.${view}`)}
        testIdOf={(view) => `view-${view}`}
        onChoose={(view) => setParams({ view })}
      />
    </View>
  );

  return (
    <Screen
      title={t('tab.Progress')}
      subtitle={ofClass ? joinDetails(className, t('marks.subtitle')) : t('progress.subtitle')}
      action={viewChoice}
    >
      {ofClass ? (
        <GuardedBody>
          <MarkSheet
            key={className}
            className={className}
            onOpenPupil={(playerId) => navigate('Pupil', { playerId })}
            onOpenColumn={(scope) => navigate('MarkColumn', scope)}
            onOpenMark={(scope) => navigate('Mark', scope)}
            onPlay={() => navigate('Home')}
          />
        </GuardedBody>
      ) : (
        <PupilView key={player?.id} player={player} {...screen} />
      )}
    </Screen>
  );
}
