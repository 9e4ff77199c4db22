import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import { WithSessions } from '@/components/shared/WithSessions';
import { colors } from '@/constants/colors';
import { useServices } from '@/hooks/useServices';

import { AppTabs } from './(tabs)/_layout';
import { Errands } from './errands';
import { FeedbackScreen } from './feedback';
import { MarkColumnScreen } from './marks/column';
import { MarkScreen } from './marks/mark';
import { PasteClassScreen } from './players/paste';
import { PupilScreen } from './players/pupil';
import { linking, type StackRoutes } from './routes';
import { CompareScreen } from './session/compare';
import { OpenSessionScreen } from './session/open';
import { SavedSessionScreen } from './session/saved';
import { SetupScreen } from './session/setup';
import { ZonesScreen } from './zones';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.page,
    card: colors.card,
    border: colors.line.subtle,
  },
};

const AT_HOME: InitialState = { routes: [{ name: 'Tabs' }] };

// Recent iOS swipes back from anywhere, which would fight the taps and the handles.
const NO_SWIPE_BACK = { gestureEnabled: false };

export function AppStack({ startAtHome }: { startAtHome: boolean }): ReactElement {
  const { live } = useServices();
  const navigation = useNavigationContainerRef<StackRoutes>();
  // A session left open comes before whatever the URL asks for.
  const [resuming] = useState(() => !startAtHome && live.state.getState() !== undefined);

  // Pushed rather than part of the first state, or a browser's Back would leave without asking.
  useEffect(() => {
    if (resuming) navigation.navigate('OpenSession');
  }, [resuming, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={startAtHome || resuming ? AT_HOME : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        layout={({ state, children }) => <Errands state={state}>{children}</Errands>}
        screenLayout={({ route, children }) =>
          route.name === 'Tabs' ? children : <WithSessions>{children}</WithSessions>
        }
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" getComponent={() => AppTabs} />
        <Stack.Screen name="Setup" getComponent={() => SetupScreen} />
        <Stack.Screen name="Zones" getComponent={() => ZonesScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen
          name="OpenSession"
          getComponent={() => OpenSessionScreen}
          options={{ ...NO_SWIPE_BACK, animation: 'none' }}
        />
        <Stack.Screen name="SavedSession" getComponent={() => SavedSessionScreen} />
        <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
        <Stack.Screen name="MarkColumn" getComponent={() => MarkColumnScreen} />
        <Stack.Screen name="Mark" getComponent={() => MarkScreen} />
        <Stack.Screen name="Pupil" getComponent={() => PupilScreen} />
        <Stack.Screen name="PasteClass" getComponent={() => PasteClassScreen} />
        <Stack.Screen name="Feedback" getComponent={() => FeedbackScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
