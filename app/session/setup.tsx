import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { OpenSessionNotice } from '@/components/home/OpenSessionNotice';
import { Later } from '@/components/layout/Later';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { ScoringOptions } from '@/components/setup/ScoringOptions';
import { SetupPlayers } from '@/components/setup/SetupPlayers';
import { StartBar } from '@/components/setup/StartBar';
import { TemporarySetupNotice } from '@/components/setup/TemporarySetupNotice';
import { ZoneSummary } from '@/components/setup/ZoneSummary';
import { TextField } from '@/components/ui/TextField';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useActivePlayers } from '@/hooks/usePlayers';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useServices } from '@/hooks/useServices';
import { useSetupDraft } from '@/hooks/useSetupDraft';
import { useWords } from '@/hooks/useWords';
import { useZoneConfig } from '@/hooks/useZoneConfig';
import { MAX_NAME_LENGTH, nameFault } from '@/rules/players';
import { asScorer, type ScorerType } from '@/rules/scorers';
import { tidy } from '@/rules/text';

function Setup({
  scorer,
  route,
  navigation,
}: StackScreen<'Setup'> & { scorer: ScorerType }): ReactElement {
  const { t } = useWords();
  const { live } = useServices();
  const { wide } = useScreenShape();
  const draft = useSetupDraft(scorer);
  const config = useZoneConfig(scorer);
  const anotherIsOpen = useOpenSession(() => true);
  const [playerId, setPlayerId] = useState(route.params.playerId);
  const player = useActivePlayers().find(({ id }) => id === playerId);
  const [opponent, setOpponent] = useState('');
  const body = useRef<ScrollView>(null);
  const conditions = { ...draft.setup, scorerType: scorer, configSnapshot: config };
  const opponentTooLong = nameFault(opponent) === 'tooLong';

  function start(id: string): void {
    live.start({ ...conditions, playerId: id, opponentLabel: tidy(opponent) || undefined });
    if (navigation.isFocused()) navigation.replace('OpenSession');
  }

  const who = (
    <Section title={t('setup.player')}>
      <SetupPlayers
        scorer={scorer}
        wantedClass={draft.className}
        onClassChange={draft.changeClass}
        chosenId={playerId}
        onChoose={setPlayerId}
      />
      <Later>
        <TextField
          autoCapitalize="words"
          label={t('setup.opponent')}
          value={opponent}
          error={opponentTooLong ? t('fault.tooLong', { max: MAX_NAME_LENGTH }) : undefined}
          onChangeText={setOpponent}
          testID="opponent"
        />
      </Later>
    </Section>
  );
  const how = (
    <Later>
      <ScoringOptions scorer={scorer} setup={draft.setup} onChange={draft.change} />
      {draft.temporary && <TemporarySetupNotice onKeep={draft.keep} />}
      <ZoneSummary
        config={config}
        mode={draft.setup.mode}
        onEdit={() => navigation.navigate('Zones', { scorer })}
      />
    </Later>
  );
  const footer = anotherIsOpen ? (
    <View className="flex-1">
      <OpenSessionNotice onOpen={() => navigation.replace('OpenSession')} />
    </View>
  ) : (
    <StartBar
      conditions={conditions}
      player={player}
      opponentTooLong={opponentTooLong}
      onShowConditions={wide ? undefined : () => body.current?.scrollToEnd()}
      onStart={start}
    />
  );

  return (
    <Screen
      title={t(`scorer.${scorer}.name`)}
      subtitle={t('setup.subtitle')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <View className="w-full max-w-page flex-1 flex-row self-center">
        <ScrollBody ref={body}>
          {who}
          {!wide && how}
        </ScrollBody>
        {wide && <ScrollBody>{how}</ScrollBody>}
      </View>
    </Screen>
  );
}

export function SetupScreen(screen: StackScreen<'Setup'>): ReactElement {
  const scorer = asScorer(screen.route.params.scorer);
  return scorer ? <Setup key={scorer} scorer={scorer} {...screen} /> : <NotFound />;
}
