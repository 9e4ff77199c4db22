import { useState, useTransition, type ReactElement } from 'react';
import { View } from 'react-native';

import { TextRoom } from '@/components/layout/TextRoom';
import { Confirmation } from '@/components/shared/Confirmation';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useRotation } from '@/hooks/useRotation';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { proposeLineup } from '@/rules/rotation';
import type { ScorerType } from '@/rules/scorers';
import type { Session } from '@/rules/session';

import { NextLineup } from './NextLineup';

interface SaveBarProps {
  /** Those that Save would store. */
  sessions: readonly Session[];
  scorer: ScorerType;
  /** Told which scorer, if any, the next pupil is to play. */
  onSaving: (next?: ScorerType) => void;
}

/** Who is next at the table, and what to do with the finished bout. */
export function SaveBar({ sessions, scorer, onSaving }: SaveBarProps): ReactElement {
  const { t, say } = useWords();
  const { live, players } = useServices();
  const toast = useToast();
  const rotation = useRotation(scorer);
  const next = proposeLineup({ ...rotation, turns: [...rotation.turns, ...sessions] });
  const [saving, whileSaving] = useTransition();
  const [discarding, setDiscarding] = useState(false);

  function save(nextScorer?: ScorerType): void {
    const name = say.players(sessions.map(({ playerId }) => players.find(playerId)));
    onSaving(nextScorer);
    whileSaving(async () => {
      if (await live.save()) toast({ message: t('results.saved', { name }) });
    });
  }

  return (
    <>
      {next && <NextLineup lineup={next} />}
      {/* They wrap as one: a button left on the line above would lie where a table was. */}
      <TextRoom atLeast={368}>
        <View className="flex-row flex-wrap items-center justify-end gap-2">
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
            onPress={() => save()}
            testID="save"
            className="grow"
          />
          <TextRoom atLeast={112}>
            <Button
              variant="solid"
              label={t('results.saveAndNext')}
              disabled={saving}
              onPress={() => save(scorer)}
              testID="save-next"
            />
          </TextRoom>
        </View>
      </TextRoom>
      {discarding && (
        <Confirmation
          title={t('results.discardTitle')}
          message={t('results.discardMessage')}
          actionLabel={t('results.discard')}
          onConfirm={live.discard}
          doneMessage={t('results.discarded')}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
