import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { useScreenShape } from '@/hooks/useScreenShape';
import type { ZoneConfig } from '@/rules/zones';

import { ZoneCanvas } from './ZoneCanvas';
import { ZoneControls } from './ZoneControls';

/** The table with its handles, and the same settings in figures. */
export function ZoneForm({ draft }: { draft: StoreApi<ZoneConfig> }): ReactElement {
  const { landscape } = useScreenShape();
  // Most moves of a drag stay within one step, and draw nothing.
  const config = useStore(
    draft,
    useShallow((whole) => whole),
  );
  return (
    <View className={`w-full max-w-page flex-1 self-center ${landscape ? 'flex-row' : ''}`}>
      <View className={`flex-1 pl-4 pt-1 ${landscape ? 'pb-6' : 'pb-2 pr-4'}`}>
        <ZoneCanvas config={config} onChange={draft.setState} />
      </View>
      <ScrollBody>
        <ZoneControls config={config} onChange={draft.setState} />
      </ScrollBody>
    </View>
  );
}
