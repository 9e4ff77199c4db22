import { useState, type ReactElement } from 'react';

import { FormDialog } from '@/components/shared/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { useWords } from '@/hooks/useWords';
import { classFault, classOf } from '@/rules/class-names';
import {
  fitOnDevice,
  hasNamesake,
  MAX_CLASSES,
  MAX_NAME_LENGTH,
  MAX_PLAYERS,
  nameFault,
  type Player,
  type PlayerDraft,
} from '@/rules/players';

import { ClassField } from './ClassField';

interface NameAndClassFormProps {
  title: string;
  initial: PlayerDraft;
  /** The players among whom this one will stand. */
  others: readonly Player[];
  onSubmit: (draft: PlayerDraft) => void;
  onClose: () => void;
}

export function NameAndClassForm({
  title,
  initial,
  others,
  onSubmit,
  onClose,
}: NameAndClassFormProps): ReactElement {
  const { t } = useWords();
  const [name, setName] = useState(initial.name);
  const [className, setClassName] = useState(classOf(initial));
  const [submitted, setSubmitted] = useState(false);

  const draft = { name, className };
  const fault = fitOnDevice([...others, draft]) ? nameFault(name) : 'noRoom';
  const isSound = !fault && !classFault(className);
  const nameErrors = {
    blank: submitted ? t('fault.blank') : undefined,
    tooLong: t('fault.tooLong', { max: MAX_NAME_LENGTH }),
    noRoom: t('fault.noRoom', { players: MAX_PLAYERS, classes: MAX_CLASSES }),
  };

  function submit(): void {
    setSubmitted(true);
    if (!isSound) return;
    onSubmit(draft);
    onClose();
  }

  return (
    <FormDialog
      title={title}
      onCancel={onClose}
      action={{ label: t('action.save'), onPress: submit, testID: 'player-save' }}
    >
      <TextField
        autoFocus
        autoCapitalize="words"
        label={t('players.name')}
        value={name}
        error={fault && nameErrors[fault]}
        warning={isSound && hasNamesake(draft, others) ? t('players.namesake') : undefined}
        onChangeText={setName}
        onSubmitEditing={submit}
        testID="player-name"
      />
      <ClassField
        label={t('players.optionalClass')}
        value={className}
        onChangeText={setClassName}
        onSubmitEditing={submit}
        testID="player-class"
      />
    </FormDialog>
  );
}
