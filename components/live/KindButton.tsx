import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MarkIcon } from '@/components/table/MarkIcon';
import { Text } from '@/components/ui/Text';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { buttonEffect } from '@/rules/recording';
import type { ImpactKind } from '@/rules/scorers';

import { useLivePress } from './useLivePress';

interface KindButtonProps {
  kind: ImpactKind;
  /** There is no room for the mark beside the name, so it goes above. */
  crowded: boolean;
}

/** Tinted while the latest ball is of its kind. It is never a mode that stays on. */
export function KindButton({ kind, crowded }: KindButtonProps): ReactElement {
  const { t } = useWords();
  const { short, wide } = useScreenShape();
  const { live } = useServices();
  const enabled = useOpenSession((session) => buttonEffect(session, kind) !== undefined);
  const isLatest = useOpenSession(({ impacts }) => impacts.at(-1)?.kind === kind);
  const press = useLivePress(() => live.press(kind), !enabled);
  const padding = short ? 'py-1' : wide ? 'py-4' : 'py-2';
  const ground = isLatest
    ? 'border-primary-500 bg-primary-50'
    : 'border-outline-300 bg-background-0';
  return (
    <Pressable
      {...press}
      role="button"
      testID={`kind-${kind}`}
      className={`min-h-12 flex-1 rounded-lg border px-0.5 ${padding} active:bg-primary-100 ${ground} ${enabled ? '' : 'opacity-50'}`}
    >
      <View className={`items-center justify-center gap-x-1 ${crowded ? '' : 'flex-row'}`}>
        {!(crowded && short) && <MarkIcon kind={kind} />}
        <Text variant="label" className="max-w-full shrink text-center">
          {t(`kind.${kind}.button`)}
        </Text>
      </View>
      <Text variant="caption" tone="muted" className="px-0.5 text-center">
        {t(`kind.${kind}.caption`)}
      </Text>
    </Pressable>
  );
}
