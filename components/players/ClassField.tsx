import type { ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useClassInView } from '@/hooks/useClasses';
import { useWords } from '@/hooks/useWords';
import { classFault, classKey, MAX_CLASS_LENGTH } from '@/rules/class-names';

const MOST_OFFERED = 8;

interface ClassFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'testID'> {
  label: string;
  value: string;
  warning?: string;
  onChangeText: (className: string) => void;
}

/** A field for a class, which offers the known ones that fit what has been typed. */
export function ClassField(field: ClassFieldProps): ReactElement {
  const { t } = useWords();
  const fault = classFault(field.value);
  const offered = useClassInView()
    .classes.filter(
      (name) =>
        name && name !== field.value && !fault && classKey(name).startsWith(classKey(field.value)),
    )
    .slice(0, MOST_OFFERED);

  return (
    <View className="gap-2">
      <TextField
        {...field}
        autoCapitalize="characters"
        error={fault && t('fault.tooLong', { max: MAX_CLASS_LENGTH })}
      />
      {offered.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {offered.map((name) => (
            <Button
              key={name}
              label={name}
              onPress={() => field.onChangeText(name)}
              testID="known-class"
            />
          ))}
        </View>
      )}
    </View>
  );
}
