import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import type { LaunchObstacle } from '@/hooks/useLaunch';
import { useWords } from '@/hooks/useWords';

import { Signpost } from './Signpost';

type Cause = LaunchObstacle | 'crash' | 'notFound';

const ICONS: Record<Cause, IconName> = {
  otherTab: 'tab',
  newerData: 'system-update',
  noStorage: 'sd-card-alert',
  crash: 'healing',
  notFound: 'search-off',
};

/** A whole screen that says why the app cannot show what was asked for. */
export function Trouble({
  cause,
  onWayOut,
}: {
  cause: Cause;
  onWayOut?: () => void;
}): ReactElement {
  const { t } = useWords();
  return (
    <Screen title={t('home.title')}>
      <ScrollBody>
        <Signpost
          icon={ICONS[cause]}
          title={t(`trouble.${cause}.title`)}
          message={t(`trouble.${cause}.message`)}
        >
          {onWayOut && (
            <Button
              variant="solid"
              label={t(cause === 'noStorage' ? 'action.retry' : 'action.goHome')}
              onPress={onWayOut}
            />
          )}
        </Signpost>
      </ScrollBody>
    </Screen>
  );
}
