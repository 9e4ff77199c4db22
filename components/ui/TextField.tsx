import { useEffect, useRef, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Text } from './Text';
import { useTextScale } from './TextScale';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  warning?: string;
}

export function TextField({
  label,
  error,
  warning,
  autoFocus,
  ...props
}: TextFieldProps): ReactElement {
  const input = useRef<TextInput>(null);
  const scale = useTextScale();
  const remark = error ?? warning;

  // A frame late, so that a dialog first notes where to give the focus back.
  useEffect(() => {
    if (!autoFocus) return;
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [autoFocus]);

  const border = error
    ? 'border-error-700 focus:border-error-700'
    : 'border-outline-500 focus:border-primary-600';
  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={error !== undefined}
        allowFontScaling={false}
        style={{ fontSize: 16 * scale }}
        autoComplete="off"
        autoCorrect={false}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`rounded-lg border bg-background-0 px-3 py-2 font-regular text-typography-900 placeholder:text-typography-500 ${border} ${props.multiline ? 'h-36' : 'min-h-12'}`}
        {...props}
      />
      {remark !== undefined && (
        <Text role="alert" variant="small" tone={error ? 'error' : 'warning'}>
          {remark}
        </Text>
      )}
    </View>
  );
}
