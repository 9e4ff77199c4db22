import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ErrorScreen } from '@/components/shared/ErrorScreen';

import type { StackScreen } from './routes';

/** For a URL that names an unknown scorer or session. */
export function NotFound(): ReactElement {
  const navigation = useNavigation<StackScreen<'Tabs'>['navigation']>();
  return (
    <ErrorScreen cause="notFound" onWayOut={() => navigation.popTo('Tabs', { screen: 'Home' })} />
  );
}
