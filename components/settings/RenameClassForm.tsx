import { useState, type ReactElement } from 'react';

import { FormDialog } from '@/components/shared/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { classFault, matchClass, MAX_CLASS_LENGTH } from '@/rules/players';

interface RenameClassFormProps {
  current: string;
  classes: readonly string[];
  onClose: () => void;
}

export function RenameClassForm({ current, classes, onClose }: RenameClassFormProps): ReactElement {
  const { t } = useWords();
  const { schoolYear } = useServices();
  const [typed, setTyped] = useState(current);
  const others = classes.filter((name) => name !== current);
  const name = matchClass(typed, others);
  const merges = others.some((other) => other === name);
  const error = name
    ? classFault(name) && t('fault.tooLong', { max: MAX_CLASS_LENGTH })
    : t('fault.blank');

  function submit(): void {
    if (!name || error) return;
    schoolYear.renameClass(current, name);
    onClose();
  }

  return (
    <FormDialog
      title={t('classes.rename', { name: current })}
      onCancel={onClose}
      action={{
        label: t(merges ? 'classes.merge' : 'action.save'),
        onPress: submit,
        testID: 'class-save',
      }}
    >
      <TextField
        autoFocus
        autoCapitalize="characters"
        label={t('classes.newName')}
        value={typed}
        error={error}
        warning={merges ? t('classes.willMerge') : undefined}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        testID="class-name"
      />
    </FormDialog>
  );
}
