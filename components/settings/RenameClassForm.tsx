import { useState, type ReactElement } from 'react';

import { ClassField } from '@/components/players/ClassField';
import { FormDialog } from '@/components/shared/FormDialog';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { classFault, classNames, matchClass } from '@/rules/class-names';

interface RenameClassFormProps {
  title: string;
  current: string;
  onClose: () => void;
}

export function RenameClassForm({ title, current, onClose }: RenameClassFormProps): ReactElement {
  const { t } = useWords();
  const { renameClass } = useServices();
  const [typed, setTyped] = useState(current);
  const others = classNames(useAllPlayers()).filter((name) => name !== current);
  const name = classFault(typed) ? undefined : matchClass(typed, others);
  const merges = others.some((other) => other === name);

  function submit(): void {
    if (!name) return;
    void renameClass(current, name);
    onClose();
  }

  return (
    <FormDialog
      title={title}
      onCancel={onClose}
      action={{
        label: t(merges ? 'classes.merge' : 'action.save'),
        disabled: !name,
        onPress: submit,
        testID: 'class-save',
      }}
    >
      <ClassField
        autoFocus
        label={t('classes.newName')}
        value={typed}
        warning={merges ? t('classes.willMerge', { name }) : undefined}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        testID="class-name"
      />
    </FormDialog>
  );
}
