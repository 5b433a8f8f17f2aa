import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { useRequiredContext } from '../../../context/useRequiredContext';
import { Input, type InputProps } from '../Input';
import { type ConnectedProps, connectField } from './connectField';
import { Field } from './Field';
import { FieldRegistryContext } from './fieldRegistry';

export interface TextFieldProps extends Omit<InputProps, 'value' | 'ref' | 'onBlur'> {
  name: string;
  label: string;
  hint?: string;
}

export const TextField = connectField(function TextField({
  name,
  label,
  hint,
  field: { value, isInvalid, setValue, setTouched },
  onChangeText,
  style,
  ...inputProps
}: TextFieldProps & ConnectedProps<string>): ReactElement {
  const { t } = useTranslation();
  const { focusNextField } = useRequiredContext(FieldRegistryContext, 'Form');
  const inputRef = useRef<TextInput>(null);

  const nextKeyProps: InputProps = {
    enterKeyHint: 'next',
    // An iOS number pad has no such key, and React Native's substitute is in English by default.
    inputAccessoryViewButtonLabel: t('common.next'),
    submitBehavior: 'submit',
    onSubmitEditing: () => focusNextField(name),
  };

  function handleChangeText(text: string): void {
    void setValue(text);
    onChangeText?.(text);
  }

  function handleBlur(): void {
    // A field that was only passed through reports its error on submit.
    if (value !== '') void setTouched(true);
  }

  return (
    <Field name={name} label={label} hint={hint} inputRef={inputRef}>
      <Input
        ref={inputRef}
        aria-label={label}
        {...(!inputProps.multiline && nextKeyProps)}
        {...inputProps}
        value={value}
        isInvalid={isInvalid}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        style={[inputProps.multiline && styles.multiline, style]}
      />
    </Field>
  );
});

const styles = StyleSheet.create({
  multiline: { minHeight: 72 },
});
