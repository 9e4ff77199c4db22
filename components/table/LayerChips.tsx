import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useWords } from '@/hooks/useWords';
import type { Layer } from '@/rules/scorers';
import { toggleLayer } from '@/rules/setup';

import { MarkIcon } from './MarkIcon';

interface LayerChipsProps {
  offered: readonly Layer[];
  chosen: readonly Layer[];
  atLeast: number;
  onChange: (layers: Layer[]) => void;
}

export function LayerChips({ offered, chosen, atLeast, onChange }: LayerChipsProps): ReactElement {
  const { t } = useWords();
  return (
    <View role="group" aria-label={t('setup.layers')} className="flex-row flex-wrap gap-1">
      {offered.map((layer) => {
        const toggled = toggleLayer(chosen, layer);
        return (
          <Chip
            key={layer}
            label={t(`kind.${layer}.total`)}
            leading={<MarkIcon kind={layer} />}
            checked={chosen.includes(layer)}
            disabled={toggled.length < atLeast}
            onPress={() => onChange(toggled)}
            testID={`layer-${layer}`}
          />
        );
      })}
    </View>
  );
}
