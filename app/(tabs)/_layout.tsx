import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabRoutes } from '@/app/routes';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors } from '@/constants/colors';
import { fonts } from '@/constants/fonts';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';

import { HistoryTab } from './history';
import { HomeTab } from './home';
import { PlayersTab } from './players';
import { ProgressTab } from './progress';
import { SettingsTab } from './settings';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Players: 'people',
  History: 'history',
  Progress: 'show-chart',
  Settings: 'settings',
};

// The app's frame already keeps clear of the system bars.
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function AppTabs(): ReactElement {
  const { t } = useWords();
  const { wide } = useScreenShape();
  return (
    <Tabs.Navigator
      safeAreaInsets={NO_INSETS}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tab.${name}`),
        tabBarButtonTestID: `tab-${name.toLowerCase()}`,
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[name]} tone={focused ? 'primary' : 'muted'} size={26} />
        ),
        tabBarActiveTintColor: colors.primary[700],
        tabBarActiveBackgroundColor: colors.primary[50],
        tabBarInactiveTintColor: colors.typography[700],
        tabBarLabelPosition: wide ? 'beside-icon' : 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.regular,
          fontSize: wide ? 14 : 11,
          lineHeight: wide ? 20 : 16,
          fontWeight: 'normal',
          // Reaches into the button's padding, which would cut « Historique » on a small phone.
          minWidth: wide ? undefined : 62,
        },
        tabBarStyle: { height: 56 },
      })}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeTab} />
      <Tabs.Screen name="Players" getComponent={() => PlayersTab} />
      <Tabs.Screen name="History" getComponent={() => HistoryTab} />
      <Tabs.Screen name="Progress" getComponent={() => ProgressTab} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsTab} />
    </Tabs.Navigator>
  );
}
