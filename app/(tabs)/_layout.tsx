import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TabRoutes } from '@/app/routes';
import { Scene } from '@/components/layout/Scene';
import { TAB_NAMES, TabButton } from '@/components/layout/TabButton';
import { WithSessions } from '@/components/shared/WithSessions';
import { TextScale } from '@/components/ui/TextScale';

import { HistoryTab } from './history';
import { HomeTab } from './home';
import { PlayersTab } from './players';
import { ProgressTab } from './progress';
import { SettingsTab } from './settings';

const Tabs = createBottomTabNavigator<TabRoutes>();

const PRELOADED = ['Players', 'History', 'Progress'];
const PRELOAD_AFTER_MS = 500;

/** Lighter than the stock bar, which redraws every icon twice on each change of screen. */
function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const open = useCallback(
    (name: string) => navigation.navigate(name, undefined, { merge: true }),
    [navigation],
  );

  // These tabs are drawn while the user is still reading Home.
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const { name, params } of navigation.getState().routes)
        if (PRELOADED.includes(name)) navigation.preload(name, params);
    }, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  return (
    <View role="tablist" className="flex-row border-t border-outline-100 bg-background-0">
      <TextScale max={1}>
        {TAB_NAMES.map((name, index) => (
          <TabButton key={name} name={name} selected={index === state.index} onOpen={open} />
        ))}
      </TextScale>
    </View>
  );
}

interface TabSceneProps {
  name: string;
  children: ReactNode;
}

function TabScene({ name, children }: TabSceneProps): ReactElement {
  const inView = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  return (
    <Scene inView={inView}>
      {name === 'Home' ? children : <WithSessions>{children}</WithSessions>}
    </Scene>
  );
}

export function AppTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeTab} />
      <Tabs.Screen name="Players" getComponent={() => PlayersTab} />
      <Tabs.Screen name="History" getComponent={() => HistoryTab} />
      <Tabs.Screen name="Progress" getComponent={() => ProgressTab} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsTab} />
    </Tabs.Navigator>
  );
}
