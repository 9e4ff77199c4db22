import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MarkIcon } from '@/components/table/MarkIcon';
import { Text } from '@/components/ui/Text';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { buttonEffect } from '@/rules/recording';
import type { ImpactKind } from '@/rules/scorers';

import { useLivePress } from './useLivePress';

/** Tinted while the latest ball is of its kind. It is never a mode that stays on. */
export function KindButton({ kind }: { kind: ImpactKind }): ReactElement {
  const { t } = useWords();
  const { live } = useServices();
  const enabled = useOpenSession((session) => buttonEffect(session, kind) !== undefined);
  const isLatest = useOpenSession(({ impacts }) => impacts.at(-1)?.kind === kind);
  const press = useLivePress(() => live.press(kind), !enabled);
  const ground = isLatest
    ? 'border-primary-500 bg-primary-50'
    : 'border-outline-300 bg-background-0';
  return (
    <Pressable
      {...press}
      role="button"
      testID={`kind-${kind}`}
      className={`min-h-14 flex-1 justify-center rounded-lg border p-1 active:bg-primary-100 ${ground} ${enabled ? '' : 'opacity-50'}`}
    >
      <View className="flex-row items-center justify-center gap-x-1">
        <MarkIcon kind={kind} />
        <Text variant="label" className="shrink text-center">
          {t(`kind.${kind}.button`)}
        </Text>
      </View>
      <Text variant="caption" tone="muted" className="text-center">
        {t(`kind.${kind}.caption`)}
      </Text>
    </Pressable>
  );
}
