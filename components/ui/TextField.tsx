import { use, useEffect, useRef, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTouches } from '@/components/touch/touch-context';
import { fontSizes } from '@/constants/fonts';

import { NoteFocus } from './FormScrollView';
import { WindowShown } from './Overlay';
import { Hint, Strong } from './Text';
import { useTextScale } from './TextScale';
import { variants } from './variants';

const inputStyle = variants({
  base: 'rounded-xl border bg-card px-3 py-2 font-regular text-ink placeholder:text-muted',
  variants: {
    invalid: {
      false: 'border-muted focus:border-primary',
      true: 'border-danger focus:border-danger',
    },
    multiline: { false: 'min-h-12', true: 'h-36' },
  },
});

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
  const { noteActivity } = useTouches();
  const noteFocus = use(NoteFocus);
  // Android opens no keyboard for a field whose window is not yet showing.
  const takesFocus = use(WindowShown) && autoFocus;
  const remark = error ?? warning;

  // A frame late, so that a dialog first notes where to give the focus back.
  useEffect(() => {
    if (!takesFocus) return;
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [takesFocus]);

  return (
    <View className="gap-1">
      <Strong size="small">{label}</Strong>
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={error !== undefined}
        allowFontScaling={false}
        style={{ fontSize: fontSizes.body[0] * scale }}
        autoComplete="off"
        autoCorrect={false}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onChange={noteActivity}
        onFocus={() => noteFocus(input.current)}
        className={inputStyle({ invalid: !!error, multiline: !!props.multiline })}
        {...props}
      />
      {remark !== undefined && (
        <Hint role="alert" tone={error ? 'danger' : 'clay'}>
          {remark}
        </Hint>
      )}
    </View>
  );
}
