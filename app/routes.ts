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
  Progress: Partial<Record<'view' | 'playerId' | 'scorer' | 'group', string>> | undefined;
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
  MarkColumn: { scorer: string; day?: string; target?: string };
  Mark: { scorer: string; playerId: string; day?: string; target?: string };
  Pupil: { playerId: string; scorer?: string; group?: string };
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
      MarkColumn: 'marks/:scorer',
      Mark: 'marks/:scorer/:playerId',
      Pupil: 'pupil/:playerId',
      PasteClass: 'players/paste',
      Feedback: 'feedback',
    },
  },
};
