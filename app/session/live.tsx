import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useBoutPlan } from '@/components/live/bout-plan';
import { LeaveQuestion } from '@/components/live/LeaveQuestion';
import { OnePlayerBoard } from '@/components/live/OnePlayerBoard';
import { TwoPlayerBoard } from '@/components/live/TwoPlayerBoard';
import { ThumbRest } from '@/components/touch/ThumbRest';
import { TextScale } from '@/components/ui/TextScale';
import { useToast } from '@/components/ui/Toast';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useServices } from '@/hooks/useServices';

/** Reads nothing that a tap changes: the marks and the figures follow the bout themselves. */
export function Live(): ReactNode {
  const { live } = useServices();
  const { tablet } = useScreenShape();
  const plan = useBoutPlan();
  const guard = useLeaveGuard(true, live.pause);
  const toast = useToast();

  // The last pupil's "Saved" would hide the buttons.
  useEffect(() => toast(), [toast]);

  // After a name was typed, a browser would look for a place for its caret on every ball.
  useEffect(() => {
    if (Platform.OS === 'web') getSelection()?.removeAllRanges();
  }, []);

  if (!plan?.sides[0]) return null;
  return (
    <>
      <View role="main" testID="live" className="flex-1 touch-none bg-page">
        <TextScale max={tablet ? 1.2 : 1}>
          {plan.sides.length > 1 ? (
            <TwoPlayerBoard plan={plan} />
          ) : (
            <OnePlayerBoard plan={plan} side={plan.sides[0]} />
          )}
        </TextScale>
      </View>
      <ThumbRest />
      {guard.asking && <LeaveQuestion guard={guard} />}
    </>
  );
}
