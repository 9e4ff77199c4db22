import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  LinkingOptions,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Players: undefined;
  History: undefined;
  Progress: Partial<Record<'view' | 'playerId' | 'scorer' | 'group' | 'order', string>> | undefined;
  Settings: undefined;
};

/** Parameters are plain strings, since a typed URL can hold anything. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Setup: { scorer: string; playerId?: string };
  Zones: { scorer: string };
  OpenSession: undefined;
  SavedSession: { id: string };
  Compare: { id: string; other?: string };
  PasteClass: undefined;
  Feedback: undefined;
};

export type StackScreen<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreen<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreen<'Tabs'>
>;

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['rebond://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Players: 'players',
          History: 'history',
          Progress: 'progress',
          Settings: 'settings',
        },
      },
      Setup: 'setup/:scorer',
      Zones: 'zones/:scorer',
      OpenSession: 'live',
      SavedSession: 'session/:id',
      Compare: 'compare/:id',
      PasteClass: 'players/paste',
      Feedback: 'feedback',
    },
  },
};
