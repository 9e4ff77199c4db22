import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { DateNotice } from '@/components/home/DateNotice';
import { OpenSessionNotice } from '@/components/home/OpenSessionNotice';
import { Screen } from '@/components/layout/Screen';
import { ScrollColumns } from '@/components/layout/ScrollColumns';
import { ClassPicker } from '@/components/players/ClassPicker';
import { DrillSettings } from '@/components/setup/DrillSettings';
import { PlayerCountChoice } from '@/components/setup/PlayerCountChoice';
import { SetupPlayers } from '@/components/setup/SetupPlayers';
import { StartButton } from '@/components/setup/StartButton';
import { TemporarySetupNotice } from '@/components/setup/TemporarySetupNotice';
import { ZoneChangeNotice } from '@/components/setup/ZoneChangeNotice';
import { useBout } from '@/hooks/useBout';
import { useClassInView } from '@/hooks/useClasses';
import { useLineup } from '@/hooks/useLineup';
import { useServices } from '@/hooks/useServices';
import { useSetupDraft } from '@/hooks/useSetupDraft';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { conditionsFor } from '@/rules/classes';
import { scoredSides } from '@/rules/lineup';
import { asScorer, type ScorerType } from '@/rules/scorers';

function Setup({
  scorer,
  route,
  navigation,
}: StackScreen<'Setup'> & { scorer: ScorerType }): ReactElement {
  const { t, say } = useWords();
  const { live } = useServices();
  const { className } = useClassInView();
  const anotherIsOpen = useBout(() => true);
  const choice = useLineup(scorer, route.params.playerId);
  const { bothScored } = choice.rotation;
  const playerCount = bothScored ? 2 : 1;
  const { drill, temporary, change } = useSetupDraft(className, scorer, playerCount);
  const conditions = conditionsFor(drill, playerCount);
  const sides = choice.lineup ? scoredSides(choice.lineup, bothScored) : [];

  function start(): void {
    live.start(conditions, sides);
    navigation.replace('OpenSession');
  }

  const who = (
    <>
      <DateNotice />
      <ZoneChangeNotice className={className} config={drill.zones} />
      <PlayerCountChoice onChange={choice.clear} />
      <SetupPlayers choice={choice} />
    </>
  );
  const how = (
    <>
      <DrillSettings
        className={className}
        drill={drill}
        playerCount={playerCount}
        onChange={change}
        onEditZones={() => navigation.navigate('Zones', { scorer })}
      />
      {temporary && <TemporarySetupNotice />}
    </>
  );
  const footer = anotherIsOpen ? (
    <View className="flex-1">
      <OpenSessionNotice onOpen={() => navigation.replace('OpenSession')} />
    </View>
  ) : (
    <StartButton sides={sides} playerCount={playerCount} onPress={start} />
  );

  return (
    <Screen
      title={t(`scorer.${scorer}.name`)}
      subtitle={joinDetails(t(`scorer.${scorer}.aim`), say.length(conditions.limit))}
      onBack={navigation.goBack}
      action={<ClassPicker onChange={choice.clear} />}
      footer={footer}
    >
      <ScrollColumns first={who} second={how} />
    </Screen>
  );
}

export function SetupScreen(screen: StackScreen<'Setup'>): ReactElement {
  const scorer = asScorer(screen.route.params.scorer);
  return scorer ? <Setup key={scorer} scorer={scorer} {...screen} /> : <NotFound />;
}
