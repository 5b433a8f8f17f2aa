import { useFormikContext } from 'formik';
import { memo, type ReactElement, type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, type TextInput, View } from 'react-native';

import { useRequiredContext } from '../../../context/useRequiredContext';
import { AppText } from '../AppText';
import { FieldRegistryContext } from './fieldRegistry';

interface FieldProps {
  name: string;
  label?: string;
  hint?: string;
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

interface FieldLayoutProps extends FieldProps {
  error: string | undefined;
}

/** Puts a label above any control, and the error of the form value `name` under it. */
export function Field(props: FieldProps): ReactElement {
  const error = useFieldError(props.name);
  return <FieldLayout {...props} error={error} />;
}

const FieldLayout = memo(function FieldLayout({
  name,
  label,
  hint,
  error,
  inputRef,
  children,
}: FieldLayoutProps): ReactElement {
  const { registerField } = useRequiredContext(FieldRegistryContext, 'Form');
  const containerRef = useRef<View>(null);

  useEffect(() => registerField({ name, containerRef, inputRef }), [registerField, name, inputRef]);

  // VoiceOver has no live regions.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      {label ? (
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText role="alert" variant="secondary" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
});

/** Returns the field's error once the user has left the field or tried to submit. */
export function useFieldError(name: string): string | undefined {
  const form = useFormikContext();
  const { touched, error } = form.getFieldMeta(name);
  return touched || form.submitCount > 0 ? error : undefined;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
