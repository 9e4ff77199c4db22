import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ChoosePlayerButton } from '@/components/players/ChoosePlayerButton';
import { SessionReport } from '@/components/results/SessionReport';
import { SmashVerdict } from '@/components/results/SmashVerdict';
import { useSessionSubtitle } from '@/components/results/useSessionSubtitle';
import { Confirmation } from '@/components/shared/Confirmation';
import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/Button';
import { useShieldOnExit } from '@/components/ui/TouchShield';
import { DOUBLE_TAP_MS, LAST_TAP_MS } from '@/constants/timing';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useActivePlayers, usePlayer } from '@/hooks/usePlayers';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useServices } from '@/hooks/useServices';
import { useSettled } from '@/hooks/useSettled';
import { useWords } from '@/hooks/useWords';
import { awaitsVerdict } from '@/rules/recording';
import type { ScorerType } from '@/rules/scorers';
import { ranOutOfTime, summarise, type OpenSession } from '@/rules/session';

interface UnsavedResultsProps {
  open: OpenSession;
  /** Told which scorer, if any, the next pupil is to play. */
  onSaving: (next?: ScorerType) => void;
  onBack: () => void;
}

export function UnsavedResults({ open, onSaving, onBack }: UnsavedResultsProps): ReactElement {
  const { t } = useWords();
  const { live, storage } = useServices();
  const { wide } = useScreenShape();
  const session = useMemo(() => summarise(open), [open]);
  const subtitle = useSessionSubtitle(open);
  const players = useActivePlayers();
  const player = usePlayer(open.playerId);
  // A full store needs a way out to where room can be made.
  const cannotWrite = useStore(storage.queue.failing);
  const settled = useSettled(ranOutOfTime(open) ? LAST_TAP_MS : DOUBLE_TAP_MS);
  const [saving, run] = useBusyAction();
  const [discarding, setDiscarding] = useState(false);
  useShieldOnExit();

  function save(next?: ScorerType): Promise<boolean> {
    onSaving(next);
    return live.save();
  }

  return (
    <View className="flex-1" style={{ pointerEvents: settled && !saving ? 'auto' : 'none' }}>
      <Screen
        title={t('results.title')}
        subtitle={subtitle}
        onBack={cannotWrite ? onBack : undefined}
        action={
          <ChoosePlayerButton
            iconOnly={!wide}
            label={t('players.change')}
            players={players}
            current={player}
            onChoose={live.reassign}
          />
        }
        footer={
          <>
            <Button
              variant="caution"
              label={t('results.discard')}
              disabled={saving}
              onPress={() => setDiscarding(true)}
              testID="discard"
              className="grow"
            />
            <Button
              label={t('action.save')}
              disabled={saving}
              onPress={() => run(save)}
              testID="save"
              className="grow"
            />
            <Button
              variant="solid"
              label={t('results.saveAndNext')}
              disabled={saving}
              onPress={() => run(() => save(open.scorerType))}
              testID="save-next"
              className="grow"
            />
          </>
        }
      >
        <ScrollBody>
          {ranOutOfTime(open) && (
            <Notice tone="warning" icon="alarm" message={t('results.timeUp')} />
          )}
          {awaitsVerdict(open) && <SmashVerdict />}
          <SessionReport session={session} impacts={open.impacts} />
        </ScrollBody>
      </Screen>
      {discarding && (
        <Confirmation
          title={t('results.discardTitle')}
          message={t('results.discardMessage')}
          actionLabel={t('results.discard')}
          onConfirm={live.discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </View>
  );
}
