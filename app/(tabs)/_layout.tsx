import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import type { TabRoutes } from '@/app/routes';
import { WithSessions } from '@/components/shared/WithSessions';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextScale } from '@/components/ui/TextScale';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

import { HistoryTab } from './history';
import { HomeTab } from './home';
import { PlayersTab } from './players';
import { ProgressTab } from './progress';
import { SettingsTab } from './settings';

// Without it, a browser keeps the tabs that are out of view laid out and within reach of Tab.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Players: 'people',
  History: 'history',
  Progress: 'show-chart',
  Settings: 'settings',
};

/** The app's frame is already clear of the system bars. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function tabOptions(name: keyof TabRoutes, label: string): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarButtonTestID: `tab-${name.toLowerCase()}`,
    tabBarAccessibilityLabel: label,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: 56 },
    tabBarIcon: ({ focused }) => (
      <Icon name={ICONS[name]} tone={focused ? 'primary' : 'muted'} size={24} />
    ),
    tabBarLabel: ({ focused }) => (
      <TextScale max={1}>
        <Text
          size="caption"
          font={focused ? 'strong' : 'regular'}
          tone={focused ? 'primary' : 'muted'}
          className="-mx-1.5"
        >
          {label}
        </Text>
      </TextScale>
    ),
  };
}

export function AppTabs(): ReactElement {
  const { t } = useWords();
  const { haptics } = useServices().device;
  return (
    <Tabs.Navigator
      safeAreaInsets={NO_INSETS}
      screenOptions={({ route }) => tabOptions(route.name, t(`tab.${route.name}`))}
      screenListeners={{ tabPress: haptics.tab }}
      screenLayout={({ route, children }) =>
        route.name === 'Home' ? children : <WithSessions>{children}</WithSessions>
      }
    >
      <Tabs.Screen name="Home" getComponent={() => HomeTab} />
      <Tabs.Screen name="Players" getComponent={() => PlayersTab} />
      <Tabs.Screen name="History" getComponent={() => HistoryTab} />
      <Tabs.Screen name="Progress" getComponent={() => ProgressTab} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsTab} />
    </Tabs.Navigator>
  );
}
