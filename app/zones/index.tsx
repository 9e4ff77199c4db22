import { useReducer, type ReactElement } from 'react';
import { View } from 'react-native';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { GuardedScreen } from '@/components/pin/Guarded';
import { UnsavedQuestion } from '@/components/shared/UnsavedQuestion';
import { Button } from '@/components/ui/Button';
import { ZoneCanvas } from '@/components/zones/ZoneCanvas';
import { ZoneControls } from '@/components/zones/ZoneControls';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { useZoneConfig } from '@/hooks/useZoneConfig';
import { zoneDifferences } from '@/rules/comparison';
import { asScorer, type ScorerType } from '@/rules/scorers';
import { defaultConfig, type ZoneConfig } from '@/rules/zones';

function ZoneEditor({ scorer, onBack }: { scorer: ScorerType; onBack: () => void }): ReactElement {
  const { t } = useWords();
  const { zones } = useServices();
  const { landscape } = useScreenShape();
  const saved = useZoneConfig(scorer);
  const [draft, change] = useReducer(
    (config: ZoneConfig, changes: Partial<ZoneConfig>) => ({ ...config, ...changes }),
    saved,
  );
  const guard = useLeaveGuard(zoneDifferences(saved, draft).length > 0);

  function save(): void {
    zones.save(draft);
    guard.leave();
  }

  return (
    <>
      <GuardedScreen
        title={t(`scorer.${scorer}.name`)}
        subtitle={t('zones.subtitle')}
        onBack={onBack}
        footer={
          <>
            <Button
              label={t('zones.reset')}
              onPress={() => change(defaultConfig(scorer))}
              testID="zones-reset"
              className="grow"
            />
            <Button
              variant="solid"
              label={t('action.save')}
              onPress={save}
              testID="zones-save"
              className="grow"
            />
          </>
        }
      >
        <View className={`flex-1 ${landscape ? 'flex-row' : ''}`}>
          <View className={`flex-1 pl-4 pt-3 ${landscape ? 'pb-3' : 'pr-4'}`}>
            <ZoneCanvas config={draft} onChange={change} />
          </View>
          <ScrollBody reading>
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
