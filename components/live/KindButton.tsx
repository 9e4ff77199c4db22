import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MarkIcon } from '@/components/table/MarkIcon';
import { FingerButton } from '@/components/touch/FingerButton';
import { Hint, Strong } from '@/components/ui/Text';
import { variants } from '@/components/ui/variants';
import { useBout } from '@/hooks/useBout';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { Bout } from '@/rules/bout';
import { ballToName, buttonEffect } from '@/rules/recording';
import { isLayer, isMiss, type ImpactKind } from '@/rules/scorers';

const kindStyle = variants({
  base: 'flex-1 justify-center rounded-xl border px-0.5 py-0.5',
  variants: {
    tint: {
      none: 'border-line bg-card',
      good: 'border-primary bg-primary-tint',
      miss: 'border-danger bg-danger-tint',
      disabled: 'border-line-subtle bg-line-subtle',
    },
    tablet: { false: 'min-h-14', true: 'min-h-16' },
  },
});

/** A plain tap on the table tints only a layer, since elsewhere its kind says nothing yet. */
function isKindOfLatest(bout: Bout, kind: ImpactKind): boolean {
  const ball = ballToName(bout);
  return ball?.kind === kind && (ball.named || isLayer(kind) || isMiss(kind));
}

/** Names the ball just tapped. It is never a mode that stays on. */
export function KindButton({ kind }: { kind: ImpactKind }): ReactElement {
  const { t } = useWords();
  const { tablet } = useScreenShape();
  const { live } = useServices();
  const effect = useBout((bout) => buttonEffect(bout, kind));
  const isLatest = useBout((bout) => isKindOfLatest(bout, kind));
  const latestTint = isMiss(kind) ? 'miss' : 'good';
  const restingTint = effect ? 'none' : 'disabled';

  function prepare(): () => void {
    const recorder = live.recorder();
    return () => recorder.press(kind);
  }

  return (
    <FingerButton
      effect={effect}
      prepare={prepare}
      testID={`kind-${kind}`}
      className={kindStyle({ tint: isLatest ? latestTint : restingTint, tablet })}
    >
      <View className="flex-row flex-wrap items-center justify-center gap-x-1">
        {tablet && <MarkIcon kind={kind} />}
        <Strong size="small" tone={effect ? 'ink' : 'muted'} className="shrink text-center">
          {t(`kind.${kind}.button`)}
        </Strong>
      </View>
      <Hint size="caption" className="text-center">
        {t(kind === 'out' && effect === 'add' ? 'live.addsMiss' : `kind.${kind}.caption`)}
      </Hint>
    </FingerButton>
  );
}
