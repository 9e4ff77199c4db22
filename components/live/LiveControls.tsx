import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBout } from '@/hooks/useBout';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { isSeriesDone, type Bout } from '@/rules/bout';
import { canUndo } from '@/rules/recording';
import { buttonKinds } from '@/rules/scorers';

import type { BoutPlan } from './bout-plan';
import { KindButton } from './KindButton';
import { LiveButton, type LiveButtonProps } from './LiveButton';

type Fit = Pick<LiveButtonProps, 'iconOnly' | 'className'>;

export function KindButtons({ plan }: { plan: BoutPlan }): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      {buttonKinds(plan).map((kind) => (
        <KindButton key={kind} kind={kind} />
      ))}
    </View>
  );
}

export function UndoButton(fit: Fit): ReactElement {
  const { t } = useWords();
  const { live } = useServices();
  const effect = useBout(canUndo) ? 'undo' : undefined;
  return (
    <LiveButton
      {...fit}
      icon="undo"
      label={t('live.undo')}
      effect={effect}
      prepare={() => live.recorder().undo}
      testID="undo"
    />
  );
}

const CLOCK_BUTTONS = {
  pause: { icon: 'pause', variant: 'outline', testID: 'pause' },
  resume: { icon: 'play-arrow', variant: 'solid', testID: 'pause' },
  end: { icon: 'flag', variant: 'solid', testID: 'see-result' },
} as const;

function clockEffect(bout: Bout): keyof typeof CLOCK_BUTTONS {
  if (isSeriesDone(bout)) return 'end';
  return bout.state === 'paused' ? 'resume' : 'pause';
}

/** Pauses, resumes, or leads to the result once a series is over. */
export function ClockButton(fit: Fit): ReactElement {
  const { t } = useWords();
  const { live } = useServices();
  const effect = useBout(clockEffect) ?? 'pause';
  return (
    <LiveButton
      {...fit}
      {...CLOCK_BUTTONS[effect]}
      label={t(`live.clock.${effect}`)}
      effect={effect}
      prepare={() => live[effect]}
    />
  );
}

export function EndButton(): ReactElement {
  const { t } = useWords();
  const { live } = useServices();
  return <LiveButton label={t('live.end')} effect="end" prepare={() => live.end} testID="end" />;
}

export function SwapEndsButton(fit: Fit): ReactElement {
  const { t } = useWords();
  const { live } = useServices();
  const effect = useBout(({ endsSwapped }) => (endsSwapped ? 'swap back' : 'swap'));
  return (
    <LiveButton
      {...fit}
      icon="swap-horiz"
      label={t('live.swapEnds')}
      effect={effect}
      prepare={() => live.swapEnds}
      testID="swap-ends"
    />
  );
}

/** Undo and Pause, in a bar of their own so that no finger takes them for a kind. */
export function ControlBar(): ReactElement {
  return (
    <View className="mt-2 flex-row gap-2 border-t border-line-subtle bg-card px-3 py-1.5">
      <UndoButton className="flex-1" />
      <ClockButton className="flex-1" />
    </View>
  );
}
