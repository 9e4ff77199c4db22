import { useEffect, useState, type ReactElement } from 'react';

import { Hint, Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { REMOVAL_WAIT_SEC } from '@/rules/pin';

/** Removes the PIN if it stays on screen for the whole wait. */
export function RemovalWait(): ReactElement {
  const { t, format } = useWords();
  const { pin } = useServices();
  const [secondsLeft, setSecondsLeft] = useState(REMOVAL_WAIT_SEC);
  useEffect(() => pin.waitForRemoval(setSecondsLeft), [pin]);
  return (
    <>
      <Text role="timer" font="clock" size="figure" testID="removal-wait" className="text-center">
        {format.clock(secondsLeft)}
      </Text>
      <Hint className="text-center">{t('pin.wait.hint')}</Hint>
    </>
  );
}
