import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { useWords } from '@/hooks/useWords';
import type { LaunchObstacle } from '@/services/launch';

import { EmptyMessage } from './EmptyMessage';

type Cause = LaunchObstacle | 'crash' | 'notFound';

const ICONS: Record<Cause, IconName> = {
  otherTab: 'tab',
  newerData: 'system-update',
  noStorage: 'sd-card-alert',
  crash: 'healing',
  notFound: 'search-off',
};

interface ErrorScreenProps {
  cause: Cause;
  onWayOut?: () => void;
}

/** A whole screen that says why the app cannot show what was asked for. */
export function ErrorScreen({ cause, onWayOut }: ErrorScreenProps): ReactElement {
  const { t } = useWords();
  return (
    <Screen title={t('home.title')}>
      <ScrollBody>
        <EmptyMessage
          icon={ICONS[cause]}
          title={t(`error.${cause}.title`)}
          message={t(`error.${cause}.message`)}
        >
          {onWayOut && (
            <Button
              variant="solid"
              label={t(cause === 'noStorage' ? 'action.retry' : 'action.goHome')}
              onPress={onWayOut}
            />
          )}
        </EmptyMessage>
      </ScrollBody>
    </Screen>
  );
}
