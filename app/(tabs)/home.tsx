import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TabScreen } from '@/app/routes';
import { LatestSessions } from '@/components/home/LatestSessions';
import { OpenSessionNotice } from '@/components/home/OpenSessionNotice';
import { ScorerTile } from '@/components/home/ScorerTile';
import { Grid } from '@/components/layout/Grid';
import { Later } from '@/components/layout/Later';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { WithSessions } from '@/components/shared/WithSessions';
import { Button } from '@/components/ui/Button';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { SCORERS } from '@/rules/scorers';

export function HomeTab({ navigation }: TabScreen<'Home'>): ReactElement {
  const { t } = useWords();
  const { wide, landscape } = useScreenShape();
  const share = wide ? 'flex-1' : 'min-w-[40%] grow';
  return (
    <Screen title={t('home.title')} subtitle={t('home.subtitle')}>
      <ScrollBody>
        <OpenSessionNotice onOpen={() => navigation.navigate('OpenSession')} />
        <Grid columns={wide && landscape ? 4 : 2}>
          {SCORERS.map((scorer) => (
            <ScorerTile
              key={scorer}
              scorer={scorer}
              onPress={() => navigation.navigate('Setup', { scorer })}
            />
          ))}
        </Grid>
        <View className="flex-row flex-wrap gap-2">
          <Button
            icon="people"
            label={t('tab.Players')}
            onPress={() => navigation.navigate('Players')}
            testID="open-players"
            className={share}
          />
          <Button
            icon="history"
            label={t('tab.History')}
            onPress={() => navigation.navigate('History')}
            testID="open-history"
            className={share}
          />
          <Button
            icon="chat-bubble-outline"
            label={t('feedback.title')}
            onPress={() => navigation.navigate('Feedback')}
            testID="open-feedback"
            className={share}
          />
        </View>
        <Later>
          <WithSessions>
            <LatestSessions onOpen={(id) => navigation.navigate('SavedSession', { id })} />
          </WithSessions>
        </Later>
      </ScrollBody>
    </Screen>
  );
}
