import { useImperativeHandle, useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput as NativeTextInput } from 'react-native-gesture-handler';
import { TextInput, type TextInputProps } from '../controls/TextInput';
import { Field, type ControlledProps } from './Field';
import { useFocusNext } from './FieldList';

export interface TextFieldProps<Input extends FieldValues, Output>
  extends ControlledProps<Input, Output>, Omit<TextInputProps, 'value' | 'onChangeText'> {
  /** Converts the form's value to the text on screen. */
  formatValue?: (value: string) => string;
  /** Converts typed text to the form's value. */
  parseText?: (text: string) => string;
}

export function TextField<Input extends FieldValues, Output>(props: TextFieldProps<Input, Output>) {
  const { control, name, label, hint, isOptional, formatValue, parseText, ...input } = props;
  const {
    field: { ref: formRef, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const inputRef = useRef<NativeTextInput>(null);
  const focusNext = useFocusNext(inputRef);
  useImperativeHandle(formRef, () => inputRef.current);
  const nextKeyProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNext,
  } as const;
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={error?.message}>
      <TextInput
        inputRef={inputRef}
        aria-label={label}
        value={formatValue ? formatValue(value) : value}
        onChangeText={text => onChange(parseText ? parseText(text) : text)}
        onBlur={onBlur}
        isInvalid={!!error}
        {...(!input.multiline && nextKeyProps)}
        {...input}
      />
    </Field>
  );
}
