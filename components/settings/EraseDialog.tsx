import { useState, type ReactElement } from 'react';

import { Confirmation } from '@/components/shared/Confirmation';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { tidy } from '@/rules/text';
import type { Erasure } from '@/services/erasure';

interface EraseDialogProps {
  title: string;
  erasure: Erasure;
  onClose: () => void;
}

export function EraseDialog({ title, erasure, onClose }: EraseDialogProps): ReactElement {
  const { t } = useWords();
  const { extentOf, erase } = useServices().erasure;
  const [{ players, sessions }] = useState(() => extentOf(erasure));
  const [typed, setTyped] = useState('');
  const word = t('erase.word');
  return (
    <Confirmation
      title={title}
      message={t('erase.extent', {
        players: t('count.players', { count: players }),
        sessions: t('count.sessions', { count: sessions }),
      })}
      actionLabel={t('erase.action')}
      disabled={tidy(typed).toUpperCase() !== word}
      onConfirm={() => erase(erasure)}
      doneMessage={t('erase.done')}
      onClose={onClose}
    >
      <TextField
        autoFocus
        autoCapitalize="characters"
        label={t('erase.typeWord', { word })}
        value={typed}
        onChangeText={setTyped}
        testID="erase-word"
      />
    </Confirmation>
  );
}
