import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { TabScreen } from '@/app/routes';
import { DateNotice } from '@/components/home/DateNotice';
import { FirstSteps } from '@/components/home/FirstSteps';
import { LatestSessions } from '@/components/home/LatestSessions';
import { OpenSessionNotice } from '@/components/home/OpenSessionNotice';
import { ScorerTile } from '@/components/home/ScorerTile';
import { InstallNotice } from '@/components/install';
import { Grid } from '@/components/layout/Grid';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ClassPicker } from '@/components/players/ClassPicker';
import { Notice } from '@/components/shared/Notice';
import { WithSessions } from '@/components/shared/WithSessions';
import { Button } from '@/components/ui/Button';
import { useClassInView, useDrillsOf } from '@/hooks/useClasses';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { SCORER_TYPES, type ScorerType } from '@/rules/scorers';

export function HomeTab({ navigation: { navigate } }: TabScreen<'Home'>): ReactElement {
  const { t } = useWords();
  const { wide, landscape } = useScreenShape();
  const drillOf = useDrillsOf(useClassInView().className);
  const pinWasWaitedOut = useStore(
    useServices().pin.state,
    ({ removedBy }) => removedBy === 'wait',
  );

  // The editor returns to Setup, where the duration is.
  function setZones(scorer: ScorerType): void {
    navigate('Setup', { scorer });
    navigate('Zones', { scorer });
  }

  return (
    <Screen title={t('home.title')} subtitle={t('home.subtitle')} action={<ClassPicker />}>
      <ScrollBody>
        <OpenSessionNotice onOpen={() => navigate('OpenSession')} />
        {pinWasWaitedOut && (
          <Notice
            tone="clay"
            icon="lock-open"
            message={t('pin.removedBy.wait')}
            testID="pin-removed"
          />
        )}
        <DateNotice />
        <InstallNotice />
        <FirstSteps onAddClass={() => navigate('PasteClass')} onSetZones={setZones} />
        <Grid columns={wide && landscape ? 4 : 2}>
          {SCORER_TYPES.map((scorer) => (
            <ScorerTile
              key={scorer}
              drill={drillOf(scorer)}
              onPress={() => navigate('Setup', { scorer })}
            />
          ))}
        </Grid>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('tab.Players')}
            onPress={() => navigate('Players')}
            testID="open-players"
            className="grow"
          />
          <Button
            label={t('tab.History')}
            onPress={() => navigate('History')}
            testID="open-history"
            className="grow"
          />
          <Button
            label={t('feedback.title')}
            onPress={() => navigate('Feedback')}
            testID="open-feedback"
            className="grow"
          />
        </View>
        <WithSessions>
          <LatestSessions
            onOpen={(id) => navigate('SavedSession', { id })}
            onSeeAll={() => navigate('History')}
          />
        </WithSessions>
      </ScrollBody>
    </Screen>
  );
}
