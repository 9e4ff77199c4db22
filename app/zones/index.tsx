import { useReducer, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { GuardedScreen } from '@/components/pin/Guarded';
import { UnsavedQuestion } from '@/components/shared/UnsavedQuestion';
import { Button } from '@/components/ui/Button';
import { ZoneCanvas } from '@/components/zones/ZoneCanvas';
import { ZoneControls } from '@/components/zones/ZoneControls';
import { ZoneSaveButtons } from '@/components/zones/ZoneSaveButtons';
import { useClassInView, useDrillsOf } from '@/hooks/useClasses';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { scoringKey } from '@/rules/comparison';
import { asScorer, LAYERS, type ScorerType } from '@/rules/scorers';
import { defaultConfig, type ZoneConfig } from '@/rules/zones';

const keyOf = (configSnapshot: ZoneConfig): string =>
  scoringKey({ configSnapshot, layers: LAYERS });

/** Most moves of a drag stay within one step, and draw nothing. */
function changed(config: ZoneConfig, changes: Partial<ZoneConfig>): ZoneConfig {
  const next = { ...config, ...changes };
  return shallow(config, next) ? config : next;
}

function ZoneEditor({ scorer, onBack }: { scorer: ScorerType; onBack: () => void }): ReactElement {
  const { t } = useWords();
  const { landscape } = useScreenShape();
  const { className } = useClassInView();
  const saved = useDrillsOf(className)(scorer).zones;
  const [draft, change] = useReducer(changed, saved);
  const guard = useLeaveGuard(keyOf(draft) !== keyOf(saved));

  return (
    <>
      <GuardedScreen
        title={t(`scorer.${scorer}.name`)}
        subtitle={joinDetails(t('zones.subtitle'), className)}
        onBack={onBack}
        action={
          <Button
            variant="link"
            label={t('zones.reset')}
            onPress={() => change(defaultConfig(scorer))}
            testID="zones-reset"
            className="-mr-2"
          />
        }
        footer={<ZoneSaveButtons draft={draft} onSaved={guard.leave} />}
      >
        <View className={`w-full max-w-page flex-1 self-center ${landscape ? 'flex-row' : ''}`}>
          <View className={`flex-1 pl-4 pt-1 ${landscape ? 'pb-6' : 'pb-2 pr-4'}`}>
            <ZoneCanvas config={draft} onChange={change} />
          </View>
          <ScrollBody>
            <ZoneControls config={draft} onChange={change} />
          </ScrollBody>
        </View>
      </GuardedScreen>
      <UnsavedQuestion guard={guard} />
    </>
  );
}

export function ZonesScreen({ route, navigation }: StackScreen<'Zones'>): ReactElement {
  const scorer = asScorer(route.params.scorer);
  return scorer ? (
    <ZoneEditor key={scorer} scorer={scorer} onBack={navigation.goBack} />
  ) : (
    <NotFound />
  );
}
