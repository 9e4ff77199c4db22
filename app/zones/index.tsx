import { useState, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { GuardedScreen } from '@/components/pin/Guarded';
import { UnsavedQuestion } from '@/components/shared/UnsavedQuestion';
import { Button } from '@/components/ui/Button';
import { ZoneForm } from '@/components/zones/ZoneForm';
import { ZoneSaveButtons } from '@/components/zones/ZoneSaveButtons';
import { useClassInView, useDrillsOf } from '@/hooks/useClasses';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { scoringKey } from '@/rules/comparison';
import { asScorer, LAYERS, type ScorerType } from '@/rules/scorers';
import { defaultConfig, type ZoneConfig } from '@/rules/zones';

const keyOf = (configSnapshot: ZoneConfig): string =>
  scoringKey({ configSnapshot, layers: LAYERS });

function ZoneEditor({ scorer, onBack }: { scorer: ScorerType; onBack: () => void }): ReactElement {
  const { t } = useWords();
  const { className } = useClassInView();
  const saved = useDrillsOf(className)(scorer).zones;
  // A store, so that a drag draws the form again and not the screen around it.
  const [draft] = useState(() => createStore(() => saved));
  const guard = useLeaveGuard(useStore(draft, (config) => keyOf(config) !== keyOf(saved)));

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
            onPress={() => draft.setState(defaultConfig(scorer))}
            testID="zones-reset"
            className="-mr-2"
          />
        }
        footer={
          <ZoneSaveButtons scorer={scorer} readDraft={draft.getState} onSaved={guard.leave} />
        }
      >
        <ZoneForm draft={draft} />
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
